import type { MemberProfile } from '@kaurimi/core/api/members';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { corner } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';

const MAX_AVATARS = 3;
const OVERLAP_RATIO = 0.3;

/** Decorative: show the names beside it. */
export function AvatarStack({ members, size }: { members: MemberProfile[]; size: number }) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {members.slice(0, MAX_AVATARS).map((member, index) => (
        <View key={member.id} style={[styles.outline, index > 0 && { marginLeft: -size * OVERLAP_RATIO }]}>
          <Avatar member={member} size={size} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  stack: { flexDirection: 'row' },
  outline: { borderWidth: 2, borderRadius: corner.pill, borderColor: palette.card },
}));
