import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/lib/i18n/useLocale';

import type { HistoryFiltersProps } from './HistoryFilters';

export function EmptyHistoryCard({ filter, onChange }: HistoryFiltersProps) {
  const { t } = useLocale();
  const { memberId, kind, from, to } = filter;
  return (
    <Card>
      {kind || from || to ? (
        <EmptyState
          icon="search"
          title={t('history.noMatch.title')}
          message={t('history.noMatch.message')}
          action={{ label: t('history.noMatch.clear'), onPress: () => onChange({ memberId }) }}
        />
      ) : (
        <EmptyState icon="time" title={t('history.empty.title')} message={t('history.empty.message')} />
      )}
    </Card>
  );
}
