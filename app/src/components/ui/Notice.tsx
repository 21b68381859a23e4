import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { corner, space } from '@/design/metrics';
import type { Tone } from '@/design/palette';
import { usePalette } from '@/design/theme';
import { useVoiceOverAnnouncement } from '@/lib/useVoiceOverAnnouncement';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { getToneSurface } from './toneSurface';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons, shown below the message. */
  children?: ReactNode;
}

/** An inline tinted banner. */
export function Notice({ message, title, tone = 'accent', icon = TONE_ICONS[tone], children }: NoticeProps) {
  const palette = usePalette();
  useVoiceOverAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, getToneSurface(palette, tone)]}
    >
      <Row gap="sm" align="flex-start">
        <Icon name={icon} tone={tone} size={20} />
        <Column gap="xxs" grow>
          {title ? (
            <AppText variant="captionStrong" tone={tone}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="caption" tone={tone}>
            {message}
          </AppText>
        </Column>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { gap: space.sm, padding: space.md, borderRadius: corner.lg } });
