import type { MemberProfile } from '@kaurimi/core/api/members';
import { StyleSheet, View } from 'react-native';

import { corner } from '@/design/metrics';
import { getMemberColor } from '@/design/palette';
import { usePalette } from '@/design/theme';

import { AppText } from './AppText';
import { RemotePhoto } from './RemotePhoto';

interface AvatarProps {
  member: Pick<MemberProfile, 'name' | 'avatarUrl' | 'colorIndex'>;
  size?: number;
}

/** Decorative: show the member's name beside it. The initial stays visible until the photo loads. */
export function Avatar({ member, size = 44 }: AvatarProps) {
  const backgroundColor = getMemberColor(usePalette(), member.colorIndex);
  const [initial = ''] = member.name;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <AppText
        variant="heading"
        color="onSolid"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.7 }}
      >
        {initial.toUpperCase()}
      </AppText>
      {member.avatarUrl ? (
        <RemotePhoto url={member.avatarUrl} label="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.pill, overflow: 'hidden' },
});
