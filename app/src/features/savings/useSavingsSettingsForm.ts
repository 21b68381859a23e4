import {
  interestPeriodSchema,
  interestRateSchema,
  type Member,
  memberEndpoints,
  savePercentSchema,
} from '@kaurimi/core/api/members';
import { createDecimalInputSchema, createIntegerInputSchema } from '@kaurimi/core/api/typedFields';
import type { Language } from '@kaurimi/core/i18n/languages';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useServerCall } from '@/lib/api/useServerCall';
import { useLocale } from '@/lib/i18n/useLocale';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

function createFormSchema(language: Language) {
  return z.object({
    savePercent: createIntegerInputSchema(savePercentSchema),
    interestRatePct: createDecimalInputSchema(interestRateSchema, language),
    interestPeriod: interestPeriodSchema,
    interestOnGoals: z.boolean(),
    savingsLocked: z.boolean(),
  });
}

type SavingsSettings = z.output<ReturnType<typeof createFormSchema>>;

export function useSavingsSettingsForm(member: Member) {
  const { language, formatNumber } = useLocale();
  const navigation = useAppNavigation();
  const callServer = useServerCall();
  const schema = createFormSchema(language);
  const { control, formState, handleSubmit } = useSchemaForm(schema, {
    savePercent: formatNumber(member.savePercent),
    interestRatePct: formatNumber(member.interestRatePct),
    interestPeriod: member.interestPeriod,
    interestOnGoals: member.interestOnGoals,
    savingsLocked: member.savingsLocked,
  });
  const { isDirty, dirtyFields } = formState;
  const [savePercentText, rateText] = useWatch({ control, name: ['savePercent', 'interestRatePct'] });

  const update = useGuardedMutation({
    mutationFn(settings: SavingsSettings) {
      // Sending only the edited fields keeps what another parent changed while this form was open.
      const body = Object.fromEntries(Object.entries(settings).filter(([name]) => name in dirtyFields));
      return callServer(memberEndpoints.update, { params: { id: member.id }, body });
    },
    onSuccess: navigation.goBack,
  });

  return {
    control,
    isDirty,
    update,
    submitForm: handleSubmit((settings) => update.mutate(settings)),
    interestPeriod: useController({ control, name: 'interestPeriod' }).field,
    interestOnGoals: useController({ control, name: 'interestOnGoals' }).field,
    savingsLocked: useController({ control, name: 'savingsLocked' }).field,
    /** Both are undefined while the typed text is invalid. */
    savePercent: schema.shape.savePercent.safeParse(savePercentText).data,
    interestRatePct: schema.shape.interestRatePct.safeParse(rateText).data,
  };
}
