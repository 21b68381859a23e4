import { StyleSheet } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Avatar } from '@/components/ui/Avatar';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { ListRow } from '@/components/ui/ListRow';
import { touchTarget } from '@/design/metrics';
import { useLocale } from '@/lib/i18n/useLocale';
import { useProfile } from '@/lib/session/useOverview';

import type { BillFormMethods } from '../billFormSchema';

interface PayerRowProps {
  control: BillFormMethods['control'];
  /** The payer's index in the form's `payers` array. */
  index: number;
  memberId: string;
  /** undefined until the form's total and weights are valid. */
  amount: number | undefined;
  isWeighted: boolean;
}

export function PayerRow({ control, index, memberId, amount, isWeighted }: PayerRowProps) {
  const { t } = useLocale();
  const payer = useProfile(memberId);
  if (!payer) return null;
  const preview = amount === undefined ? null : <CoinAmount coins={amount} variant="heading" />;
  if (!isWeighted)
    return <ListRow leading={<Avatar member={payer} size={32} />} title={payer.name} trailing={preview} />;
  return (
    <Row align="flex-end">
      <Column grow>
        <TextField
          control={control}
          name={`payers.${index}.weight`}
          label={t('bills.form.weight', { name: payer.name })}
          inputMode="numeric"
          selectTextOnFocus
        />
      </Column>
      <Row justify="flex-end" style={styles.preview}>
        {preview}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ preview: { minWidth: 80, minHeight: touchTarget.normal } });
