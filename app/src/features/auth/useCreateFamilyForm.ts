import { coinRateSchema, familyEndpoints } from '@kaurimi/core/api/family';
import { createDecimalInputSchema } from '@kaurimi/core/api/typedFields';
import type { Language } from '@kaurimi/core/i18n/languages';
import { isValidTimeZone } from '@kaurimi/core/rules/timeZone';
import { getCalendars, getLocales } from 'expo-localization';
import type { z } from 'zod';

import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useServerCall } from '@/lib/api/useServerCall';
import { useLocale } from '@/lib/i18n/useLocale';
import { useGuardedMutation } from '@/lib/useGuardedMutation';

const DEFAULT_COIN_RATE = '10';
const DEFAULT_CURRENCY_CODES: Record<Language, string> = { en: 'USD', fr: 'EUR', hi: 'INR', bn: 'BDT' };

function createFormSchema(language: Language) {
  return familyEndpoints.create.body
    .omit({ language: true, timeZone: true })
    .extend({ coinRate: createDecimalInputSchema(coinRateSchema, language) });
}

function getDeviceTimeZone(): string {
  const timeZone = getCalendars()[0]?.timeZone;
  return timeZone && isValidTimeZone(timeZone) ? timeZone : 'UTC';
}

export function useCreateFamilyForm() {
  const { language } = useLocale();
  const callServer = useServerCall();
  const form = useSchemaForm(createFormSchema(language), {
    name: '',
    parentName: '',
    currencyCode: getLocales()[0]?.currencyCode ?? DEFAULT_CURRENCY_CODES[language],
    coinRate: DEFAULT_COIN_RATE,
    pin: '',
  });
  const creation = useGuardedMutation({
    mutationFn: (values: z.output<ReturnType<typeof createFormSchema>>) =>
      callServer(familyEndpoints.create, { body: { ...values, language, timeZone: getDeviceTimeZone() } }),
  });
  return { form, creation, submitForm: form.handleSubmit((values) => creation.mutate(values)) };
}
