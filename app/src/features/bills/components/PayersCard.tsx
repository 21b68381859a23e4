import { Chip } from '@/components/form/Chip';
import { FieldFrame } from '@/components/form/FieldFrame';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfiles } from '@/lib/session/useOverview';

import type { BillFormMethods } from '../billFormSchema';
import { usePayerFields } from '../usePayerFields';
import { PayerRow } from './PayerRow';

export function PayersCard({ form }: { form: BillFormMethods }) {
  const { t } = useLocale();
  const profiles = useProfiles();
  const { fields, isWeighted, shares, error, togglePayer, changeSplitMode } = usePayerFields(form);
  return (
    <Card>
      <FieldFrame label={t('bills.form.payers')} error={error}>
        <Row role="group" aria-label={t('bills.form.payers')} gap="sm" wrap>
          {profiles.map((profile) => (
            <Chip
              key={profile.id}
              role="checkbox"
              label={profile.name}
              leading={<Avatar member={profile} size={28} />}
              isSelected={fields.some(({ memberId }) => memberId === profile.id)}
              onPress={() => togglePayer(profile.id)}
            />
          ))}
        </Row>
      </FieldFrame>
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
