import { buildMemberChoices } from '@/components/form/buildMemberChoices';
import { CheckboxChips } from '@/components/form/CheckboxChips';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles } from '@/lib/session/useOverview';

import type { BillFormMethods } from '../billFormSchema';
import { usePayerFields } from '../usePayerFields';
import { PayerRow } from './PayerRow';

export function PayersCard({ form }: { form: BillFormMethods }) {
  const { t } = useLocale();
  const profiles = useProfiles();
  const { fields, isWeighted, shares, error, selectPayers, changeSplitMode } = usePayerFields(form);
  return (
    <Card>
      <CheckboxChips
        label={t('bills.form.payers')}
        error={error}
        choices={buildMemberChoices(profiles)}
        values={fields.map(({ memberId }) => memberId)}
        onChange={selectPayers}
      />
      {(fields.length > 1 || isWeighted) && (
        <SegmentedControl
          label={t('bills.form.splitMode')}
          choices={[
            { value: false, label: t('bills.form.equalSplit') },
            { value: true, label: t('bills.form.weightedSplit') },
          ]}
          value={isWeighted}
          onChange={changeSplitMode}
        />
      )}
      {isWeighted && (
        <AppText variant="caption" color="secondary">
          {t('bills.form.weightHint')}
        </AppText>
      )}
      {fields.map(({ id, memberId }, index) => (
        <PayerRow
          key={id}
          control={form.control}
          index={index}
          memberId={memberId}
          amount={shares[index]?.amount}
          isWeighted={isWeighted}
        />
      ))}
    </Card>
  );
}
