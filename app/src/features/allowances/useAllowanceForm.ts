import { type Allowance, allowanceEndpoints, type AllowanceTerms } from '@kaurimi/core/api/allowances';
import { useWatch } from 'react-hook-form';

import { coinsInputSchema } from '@/components/form/coinInputSchemas';
import { useSchemaForm } from '@/components/form/useSchemaForm';
import { useServerCall } from '@/lib/api/useServerCall';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';
import { useGuardedMutation } from '@/lib/useGuardedMutation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const formSchema = allowanceEndpoints.save.body.extend({ amount: coinsInputSchema });

export function useAllowanceForm(memberId: string, allowance: Allowance | undefined) {
  const { formatNumber } = useLocale();
  const { today } = useOverview();
  const navigation = useAppNavigation();
  const callServer = useServerCall();
  const form = useSchemaForm(formSchema, {
    amount: allowance ? formatNumber(allowance.amount) : '',
    period: allowance?.period ?? 'weekly',
    startDate: allowance?.startDate ?? today,
    paused: allowance?.paused ?? false,
  });
  const update = useGuardedMutation({
    mutationFn: (body: AllowanceTerms) =>
      callServer(allowanceEndpoints.save, { params: { id: memberId }, body }),
    onSuccess: navigation.goBack,
  });
  return {
    form,
    update,
    submitForm: form.handleSubmit((terms) => update.mutate(terms)),
    /** undefined while a field is invalid. */
    terms: formSchema.safeParse(useWatch({ control: form.control })).data,
  };
}
