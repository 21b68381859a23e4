import type { Goal } from '@kaurimi/core/api/goals';
import { StyleSheet, View } from 'react-native';

import { EmojiTile } from '@/components/ui/EmojiTile';
import { RemotePhoto } from '@/components/ui/RemotePhoto';
import { corner } from '@/design/metrics';

/** Decorative. The icon stays visible until the photo loads. */
export function GoalPicture({ goal, size }: { goal: Pick<Goal, 'icon' | 'photoUrl'>; size: number }) {
  return (
    <View aria-hidden style={styles.frame}>
      <EmojiTile icon={goal.icon} size={size} />
      {goal.photoUrl ? <RemotePhoto url={goal.photoUrl} label="" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: corner.lg, overflow: 'hidden' } });
