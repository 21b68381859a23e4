import { StyleSheet, View } from 'react-native';

import { space } from '@/design/metrics';
import type { Tone } from '@/design/palette';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={64} tone={tone} />
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {message}
      </AppText>
      {action && <Button variant="outline" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl, paddingHorizontal: space.sm },
  action: { marginTop: space.sm },
});
