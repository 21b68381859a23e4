import { getCsvFileName, transactionEndpoints, type TransactionFilter } from '@kaurimi/core/api/transactions';

import { type ApiClient, createApiRequest, REQUEST_TIMEOUT_MS } from '@/lib/api/apiClient';
import { useAccountScope } from '@/lib/session/accountScope';
import { useOverview } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

import { shareCsvFile } from './shareCsvFile';

/** A refusal also arrives as bytes, and the API client expects it as parsed JSON. */
function decodeRefusal(body: unknown, _headers: unknown, status = 0): unknown {
  return status >= 400 && body instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(body)) : body;
}

/** Returns bytes, because decoding the reply as text would strip the byte order mark. */
async function downloadCsv(api: ApiClient, filter: TransactionFilter): Promise<ArrayBuffer> {
  // A long history can take minutes, so the timeout applies to a stalled download instead of the whole one.
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let timer = startTimer();
  try {
    return await api.send<ArrayBuffer>(createApiRequest(transactionEndpoints.exportCsv, { query: filter }), {
      responseType: 'arraybuffer',
      transformResponse: decodeRefusal,
      timeout: 0,
      signal: controller.signal,
      onDownloadProgress() {
        clearTimeout(timer);
        timer = startTimer();
      },
    });
  } finally {
    clearTimeout(timer);
  }
}

export function useCsvExport() {
  const { api } = useAccountScope();
  const { today } = useOverview();
  return useGuardedMutation({
    mutationFn: async (filter: TransactionFilter) =>
      shareCsvFile(getCsvFileName(today), await downloadCsv(api, filter)),
    isRepeatable: true,
  });
}
