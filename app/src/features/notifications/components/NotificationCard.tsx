import type { InboxNotification } from '@kaurimi/core/api/notifications';
import { memo } from 'react';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { createTopicAction, TOPICS } from '../topics';
import type { NotificationRange } from '../useReadState';

interface NotificationCardProps {
  notification: InboxNotification;
  isUnread: boolean;
  onMarkRead(range: NotificationRange): void;
}

export const NotificationCard = memo(function NotificationCard({
  notification,
  isUnread,
  onMarkRead,
}: NotificationCardProps) {
  const { t, formatInstant } = useLocale();
  const navigation = useAppNavigation();
  const { id, topic, text, details, createdAt } = notification;
  const timestamp = formatInstant(createdAt, useFamily().timeZone);
  const unreadLabels = isUnread ? [t('notifications.inbox.unread')] : [];

  function openTopic(): void {
    if (isUnread) onMarkRead({ firstId: id, lastId: id });
    navigation.dispatch(createTopicAction(topic));
  }

  return (
    <Touchable label={[...unreadLabels, text, ...details, timestamp].join(', ')} onPress={openTopic}>
      <Card>
        <Row align="flex-start">
          <IconTile icon={TOPICS[topic].icon} tone={TOPICS[topic].tone} />
          <Column gap="xs" grow>
            <AppText variant={isUnread ? 'bodyStrong' : 'body'}>{text}</AppText>
            {details.map((line, index) => (
              <AppText key={index} variant="caption" color="secondary">
                {line}
              </AppText>
            ))}
            <Row gap="sm" justify="space-between" wrap>
              <AppText variant="caption" color="muted">
                {timestamp}
              </AppText>
              {isUnread && <Pill tone="accent" label={t('notifications.inbox.unread')} />}
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
});
