import { useState } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { contentStyles } from '@/components/layout/contentStyles';
import { Sheet } from '@/components/layout/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';
import { useQueuedActions } from '@/lib/queue/useActionQueue';

/** When actions are queued, a tap lists them. */
export function OfflineBar() {
  const styles = useStyles();
  const { t } = useLocale();
  const [isListOpen, setIsListOpen] = useState(false);
  const pendingActions = useQueuedActions((actions) => actions.filter(({ status }) => status === 'pending'));
  const pendingText =
    pendingActions.length > 0 ? t('sync.pendingCount', { count: pendingActions.length }) : null;
  const rowStyle = [contentStyles.centeredColumn, styles.row];

  const content = (
    <>
      <Icon name="cloud-offline" tone="warning" size={20} />
      <Column gap="xxs" grow>
        <AppText variant="label" tone="warning">
          {t('sync.offline')}
        </AppText>
        {pendingText && (
          <AppText variant="captionStrong" tone="warning">
            {pendingText}
          </AppText>
        )}
      </Column>
    </>
  );

  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      {pendingText ? (
        <Touchable
          label={`${t('sync.offline')} ${pendingText}`}
          onPress={() => setIsListOpen(true)}
          style={rowStyle}
        >
          {content}
          <Icon name="chevron-forward" tone="warning" size={18} />
        </Touchable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {isListOpen && (
        <Sheet
          title={t('sync.pending')}
          description={t('sync.pendingExplanation')}
          onClose={() => setIsListOpen(false)}
        >
          {pendingActions.map((action) => (
            <ListRow key={action.id} leading={<Icon name="cloud-upload-outline" />} title={action.label} />
          ))}
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    backgroundColor: palette.tones.warning.background,
    borderBottomWidth: 1,
    borderBottomColor: palette.tones.warning.border,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
}));
