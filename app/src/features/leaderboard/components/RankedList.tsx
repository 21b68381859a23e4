import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/layout/Column';
import { space } from '@/design/metrics';
import { useLocale } from '@/lib/i18n/useLocale';

/** Holds RankedRows inside a Card. */
export function RankedList({ children }: PropsWithChildren) {
  const { t } = useLocale();
  return (
    <Column role="list" aria-label={t('leaderboard.title')} gap="xs" style={styles.list}>
      {children}
    </Column>
  );
}

// Offsets the rows' padding, so that their content lines up with the card's.
const styles = StyleSheet.create({ list: { marginHorizontal: -space.sm, marginBottom: -space.sm } });
