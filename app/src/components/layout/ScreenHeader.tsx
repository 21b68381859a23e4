import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

import { Column } from './Column';
import { contentStyles } from './contentStyles';
import { Row } from './Row';

// The header does not scroll, so at larger text sizes it would leave no room for the content.
const MAX_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  headerActions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  headerActions,
  onBack,
}: ScreenHeaderProps & { onBack?(): void }) {
  const styles = useStyles();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap="xs" style={[contentStyles.centeredColumn, styles.content, onBack && styles.contentWithBack]}>
        {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
        <Column gap="xxs" grow>
          <AppText variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {subtitle}
            </AppText>
          ) : null}
        </Column>
        {headerActions}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: { backgroundColor: palette.card, borderBottomWidth: 1, borderBottomColor: palette.border },
  content: { minHeight: 64, paddingVertical: space.sm, paddingLeft: space.lg, paddingRight: space.sm },
  contentWithBack: { paddingLeft: space.xs },
}));
