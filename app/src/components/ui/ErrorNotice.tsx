import { CancelledError, getErrorMessage } from '@/lib/api/errors';
import { useLocale } from '@/lib/i18n/useLocale';

import { Notice } from './Notice';

/** Renders nothing when `error` is null or the user cancelled. */
export function ErrorNotice({ error }: { error: unknown }) {
  const { t } = useLocale();
  if (!error || error instanceof CancelledError) return null;
  return <Notice tone="danger" message={getErrorMessage(error, t)} />;
}
