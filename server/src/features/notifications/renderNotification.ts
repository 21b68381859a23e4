import type { Language } from '@kaurimi/core/i18n/languages';
import { getTranslator } from '@kaurimi/core/i18n/translator';

import type { NotificationTable } from './tables';

export type NotificationContent = Pick<
  NotificationTable,
  'topic' | 'messageKey' | 'messageParams' | 'detailLines'
>;

export function renderNotification(
  content: NotificationContent,
  language: Language,
): { text: string; details: string[] } {
  const t = getTranslator(language);
  return {
    text: t(content.messageKey, content.messageParams),
    details: content.detailLines.map((line) => t(line.messageKey, line.messageParams)),
  };
}
