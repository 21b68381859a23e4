import { ActivityIndicator, StyleSheet } from 'react-native';

import { space } from '@/design/metrics';
import { usePalette } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

export function Spinner() {
  const { t } = useLocale();
  const { accent } = usePalette();
  return (
    <ActivityIndicator
      accessible
      size="large"
      color={accent}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: space.xxxl } });
