import { dateSchema } from '@kaurimi/core/api/fields';
import type { TransactionFilter } from '@kaurimi/core/api/transactions';
import { createIssueMessage } from '@kaurimi/core/i18n/describeIssue';
import { Controller } from 'react-hook-form';
import { z } from 'zod';

import { DateTimeField } from '@/components/form/DateTimeField';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { ActionButtons } from '@/components/layout/ActionButtons';
import { useLocale } from '@/lib/i18n/useLocale';

type DateRange = Pick<TransactionFilter, 'from' | 'to'>;

const FIELD_NAMES = ['from', 'to'] as const;

const dateRangeSchema = z
  .object({ from: dateSchema.nullable(), to: dateSchema.nullable() })
  .refine(({ from, to }) => from === null || to === null || from <= to, {
    ...createIssueMessage('history.filter.reversedRange'),
    path: ['to'],
  });

interface DateRangeFormProps {
  initialRange: DateRange;
  onSubmit(range: DateRange): void;
}

export function DateRangeForm({ initialRange, onSubmit }: DateRangeFormProps) {
  const { t } = useLocale();
  const form = useSchemaForm(dateRangeSchema, {
    from: initialRange.from ?? null,
    to: initialRange.to ?? null,
  });
  const submitForm = form.handleSubmit(({ from, to }) =>
    onSubmit({ from: from ?? undefined, to: to ?? undefined }),
  );
  const clearRange = () => onSubmit({ from: undefined, to: undefined });
  return (
    <>
      {FIELD_NAMES.map((name) => (
        <Controller
          key={name}
          control={form.control}
          name={name}
          render={({ field, fieldState }) => (
            <DateTimeField
              mode="date"
              label={t(`history.filter.${name}`)}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
              isClearable
            />
          )}
        />
      ))}
      <ActionButtons
        primary={{ label: t('history.filter.show'), onPress: submitForm }}
        secondary={{ label: t('history.filter.clearDates'), onPress: clearRange }}
      />
    </>
  );
}
