import { type RefusalBody, RefusalError } from '@kaurimi/core/api/refusals';
import { getTranslator } from '@kaurimi/core/i18n/translator';

import { runWithSavepoint } from '../../context/savepoint';
import type { MemberWriteContext } from '../../context/types';
import { approveRequest } from './decisions';
import { getRequest } from './queries';
import type { RequestRow } from './tables';

interface BatchResult {
  approved: RequestRow[];
  refused: (RefusalBody & { id: string })[];
}

export async function approveBatch(context: MemberWriteContext, requestIds: string[]): Promise<BatchResult> {
  const t = getTranslator(context.language);
  const result: BatchResult = { approved: [], refused: [] };
  for (const id of new Set(requestIds)) {
    try {
      const request = await getRequest(context, id);
      result.approved.push(await runWithSavepoint(context, () => approveRequest(context, request)));
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      result.refused.push({
        id,
        code: error.refusal.code,
        message: t(error.refusal.messageKey, error.params),
      });
    }
  }
  return result;
}
