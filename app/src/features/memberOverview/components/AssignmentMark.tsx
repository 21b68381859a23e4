import type { AssignmentStatus } from '@kaurimi/core/api/tasks';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { getToneSurface } from '@/components/ui/toneSurface';
import { corner } from '@/design/metrics';
import type { Tone } from '@/design/palette';
import { createStyleHook, usePalette } from '@/design/theme';

const MARKS: Record<AssignmentStatus, { tone: Tone; icon?: IconName }> = {
  approved: { tone: 'good', icon: 'checkmark-sharp' },
  pending: { tone: 'warning', icon: 'hourglass' },
  missed: { tone: 'danger', icon: 'close' },
  open: { tone: 'neutral' },
  paused: { tone: 'accent', icon: 'pause' },
};

/** Decorative. A null `status` draws a dot, for a day on which nothing was due. */
export function AssignmentMark({ status, size = 32 }: { status: AssignmentStatus | null; size?: number }) {
  const styles = useStyles();
  const palette = usePalette();
  if (status === null) return <View style={styles.dot} />;
  const { tone, icon } = MARKS[status];
  return (
    <View style={[styles.mark, getToneSurface(palette, tone), { width: size, height: size }]}>
      {icon && <Icon name={icon} tone={tone} size={size * 0.6} />}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  mark: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill },
  dot: { width: 4, height: 4, borderRadius: corner.pill, backgroundColor: palette.border },
}));
