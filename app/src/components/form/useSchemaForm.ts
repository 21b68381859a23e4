import { zodResolver } from '@hookform/resolvers/zod';
import { describeIssue } from '@kaurimi/core/i18n/describeIssue';
import { type DefaultValues, type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useLocale } from '@/lib/i18n/useLocale';

/** A react-hook-form form validated by a zod schema, with localized error messages. */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) {
  const { t } = useLocale();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: (issue) => describeIssue(issue, t) }),
  });
}
