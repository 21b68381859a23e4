import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { space, touchTarget } from '@/design/metrics';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Must not contain a control when `onPress` is set. */
  trailing?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  onPress?(): void;
  /** Defaults to the title and subtitle. Set it when `trailing` or `children` carries information. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  accessibilityLabel,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <Column gap="xxs" grow>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={accessibilityLabel ?? [title, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-forward" color="muted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: touchTarget.normal },
});
