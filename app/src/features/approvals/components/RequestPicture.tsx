import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import { StyleSheet } from 'react-native';

import { EmojiTile } from '@/components/ui/EmojiTile';
import { IconTile } from '@/components/ui/IconTile';
import { RemotePhoto } from '@/components/ui/RemotePhoto';
import { corner } from '@/design/metrics';

export function RequestPicture({ request }: { request: ApprovalRequest }) {
  if (request.photoUrl) return <RemotePhoto url={request.photoUrl} label="" style={styles.thumbnail} />;
  if (request.type === 'cashout') return <IconTile icon="cash" tone="good" size={48} />;
  return <EmojiTile icon={request.icon ?? (request.type === 'gift' ? 'gift' : 'star')} />;
}

const styles = StyleSheet.create({ thumbnail: { width: 72, height: 72, borderRadius: corner.lg } });
