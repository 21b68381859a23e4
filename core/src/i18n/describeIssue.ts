import type { z } from 'zod';

import type { MessageKey, MessageParams, Translate } from './options';

type Issue = z.core.$ZodRawIssue;

/** Builds the second argument of `.refine()` so that `describeIssue` can localize the failure. */
export function createIssueMessage(messageKey: MessageKey, messageParams: MessageParams = {}) {
  return { params: { messageKey, messageParams } };
}

function describeInvalidType(issue: Extract<Issue, { code: 'invalid_type' }>, t: Translate): string {
  if (issue.input === undefined || issue.input === null) return t('validation.required');
  if (issue.expected === 'int') return t('validation.integer');
  return t(issue.expected === 'number' ? 'validation.number' : 'validation.invalid');
}

/** The zod error map shared by forms and the server. */
export function describeIssue(issue: Issue, t: Translate): string {
  switch (issue.code) {
    case 'invalid_type':
      return describeInvalidType(issue, t);
    case 'too_small':
      if (issue.origin === 'string') return t('validation.required');
      return t(issue.origin === 'array' ? 'validation.minItems' : 'validation.min', {
        limit: Number(issue.minimum),
      });
    case 'too_big':
      if (issue.origin === 'string') return t('validation.maxLength', { limit: Number(issue.maximum) });
      return t(issue.origin === 'array' ? 'validation.maxItems' : 'validation.max', {
        limit: Number(issue.maximum),
      });
    case 'invalid_format':
      if (issue.format === 'email') return t('validation.email');
      return t(issue.format.startsWith('date') ? 'validation.date' : 'validation.invalid');
    case 'invalid_value':
      return t('validation.oneOf', { values: issue.values.join(', ') });
    case 'custom':
      return t(issue.params?.messageKey ?? 'validation.invalid', issue.params?.messageParams);
    default:
      return t('validation.invalid');
  }
}
