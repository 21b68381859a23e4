import { DiscardGuard } from '@/components/form/DiscardGuard';
import { MemberChoice } from '@/components/form/MemberChoice';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { TextField } from '@/components/form/TextField';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { BalanceTiles } from '@/features/spending/components/BalanceTiles';
import { HeldRequestsCard } from '@/features/spending/components/HeldRequestsCard';
import { useLocale } from '@/lib/i18n/useLocale';

import { MoneyPreview } from '../components/MoneyPreview';
import { useCashoutForm } from '../useCashoutForm';
import { useCashoutMember } from '../useCashoutMember';
import { useHeldCashouts } from '../useHeldCashouts';

export function CashoutScreen() {
  const { t } = useLocale();
  const { candidates, member, selectMember } = useCashoutMember();
  const { form, submission, typedCoins, submitForm } = useCashoutForm(member.id);
  const heldCashouts = useHeldCashouts(member.id);
  const footer = (
    <SubmitButtons label={t('cashouts.form.submit')} icon="cash" onPress={submitForm} mutation={submission} />
  );
  return (
    <ScreenFrame title={t('navigation.links.Cashout')} subtitle={t('cashouts.subtitle')} footer={footer}>
      {candidates.length > 1 && (
        <MemberChoice
          label={t('cashouts.form.member')}
          members={candidates}
          value={member.id}
          onChange={selectMember}
        />
      )}
      <BalanceTiles member={member} />
      <Card>
        <TextField
          control={form.control}
          name="coins"
          label={t('cashouts.form.coins')}
          inputMode="numeric"
          variant="title"
        />
        <MoneyPreview coins={typedCoins} />
        <AppText variant="caption" color="secondary">
          {t('cashouts.form.explanation')}
        </AppText>
      </Card>
      <HeldRequestsCard requests={heldCashouts} />
      <DiscardGuard
        isDirty={form.formState.isDirty}
        mutation={{ isPending: submission.isPending, isSuccess: false }}
      />
    </ScreenFrame>
  );
}
