import type { Goal } from '@kaurimi/core/api/goals';
import { StyleSheet, View } from 'react-native';

import { EmojiTile } from '@/components/ui/EmojiTile';
import { RemotePhoto } from '@/components/ui/RemotePhoto';
import { corner } from '@/design/metrics';
import type { Tone } from '@/design/palette';

interface GoalPictureProps {
  goal: Pick<Goal, 'icon' | 'photoUrl'>;
  size: number;
  tone?: Tone;
}

/** Decorative. The icon stays visible until the photo loads. */
export function GoalPicture({ goal, size, tone }: GoalPictureProps) {
  return (
    <View aria-hidden style={styles.frame}>
      <EmojiTile icon={goal.icon} size={size} tone={tone} />
      {goal.photoUrl ? <RemotePhoto url={goal.photoUrl} label="" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: corner.lg, overflow: 'hidden' } });
