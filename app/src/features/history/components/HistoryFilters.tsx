import { type TransactionFilter, transactionKindSchema } from '@kaurimi/core/api/transactions';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChoiceGroup } from '@/components/form/ChoiceGroup';
import { MemberFilter } from '@/components/form/MemberFilter';
import { Row } from '@/components/layout/Row';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/lib/i18n/useLocale';

import { DateRangeForm } from './DateRangeForm';

export interface HistoryFiltersProps {
  filter: TransactionFilter;
  onChange(filter: TransactionFilter): void;
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps) {
  const { t, formatDate } = useLocale();
  const [openSheet, setOpenSheet] = useState<'kind' | 'dates' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const kindChoices = transactionKindSchema.options.map((kind) => ({
    value: kind,
    label: t(`history.kinds.${kind}`),
  }));

  function updateFilter(changes: TransactionFilter): void {
    closeSheet();
    onChange({ ...filter, ...changes });
  }

  function describeDateRange(): string {
    const from = filter.from && formatDate(filter.from, 'fullDate');
    const to = filter.to && formatDate(filter.to, 'fullDate');
    if (from && to) return t('history.filter.between', { from, to });
    if (from) return t('history.filter.since', { from });
    return to ? t('history.filter.until', { to }) : t('history.filter.anyDate');
  }

  return (
    <>
      <MemberFilter
        label={t('history.filter.member')}
        value={filter.memberId}
        onChange={(memberId) => updateFilter({ memberId })}
      />
      <Row gap="sm" wrap>
        <Button
          variant="outline"
          icon={filter.kind ? 'funnel' : 'funnel-outline'}
          label={t(filter.kind ? `history.kinds.${filter.kind}` : 'history.filter.allKinds')}
          onPress={() => setOpenSheet('kind')}
          style={styles.button}
        />
        <Button
          variant="outline"
          icon="calendar-outline"
          label={describeDateRange()}
          onPress={() => setOpenSheet('dates')}
          style={styles.button}
        />
      </Row>
      {openSheet === 'kind' && (
        <Sheet title={t('history.filter.kindTitle')} onClose={closeSheet}>
          <ChoiceGroup
            label={t('history.filter.show')}
            choices={[{ value: undefined, label: t('history.filter.allKinds') }, ...kindChoices]}
            value={filter.kind}
            onChange={(kind) => updateFilter({ kind })}
          />
        </Sheet>
      )}
      {openSheet === 'dates' && (
        <Sheet title={t('history.filter.datesTitle')} onClose={closeSheet}>
          <DateRangeForm initialRange={filter} onSubmit={updateFilter} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
