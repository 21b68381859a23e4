import { authEndpoints } from '@kaurimi/core/api/auth';

import { FieldFrame } from '@/components/form/FieldFrame';
import { useLocale } from '@/lib/i18n/useLocale';
import { useActionQueue } from '@/lib/queue/useActionQueue';

import { LanguageChoice } from './LanguageChoice';

/** Changes the signed-in member's or user's language. HomeProvider applies it, even while it is queued. */
export function AccountLanguageChoice() {
  const queue = useActionQueue();
  const label = useLocale().t('common.language');
  return (
    <FieldFrame label={label}>
      <LanguageChoice
        onChange={(language) => queue.enqueue(authEndpoints.setLanguage, { body: { language } }, { label })}
      />
    </FieldFrame>
  );
}
