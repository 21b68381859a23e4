import { coinRateSchema } from '@kaurimi/core/api/family';
import { settingsEndpoints } from '@kaurimi/core/api/settings';
import { createDecimalInputSchema } from '@kaurimi/core/api/typedFields';

import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

import { useFamilyUpdate } from './useFamilyUpdate';

export function useFamilySettingsForm() {
  const { language, formatNumber } = useLocale();
  const { name, currencyCode, coinRate, streakBasis } = useFamily();
  const update = useFamilyUpdate();
  const schema = settingsEndpoints.updateFamily.body
    .required()
    .omit({ timeZone: true })
    .extend({ coinRate: createDecimalInputSchema(coinRateSchema, language) });
  const form = useSchemaForm(schema, { name, currencyCode, coinRate: formatNumber(coinRate), streakBasis });
  return { form, update, submitForm: form.handleSubmit((values) => update.mutate(values)) };
}
