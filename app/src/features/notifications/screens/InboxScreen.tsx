import { notificationEndpoints } from '@kaurimi/core/api/notifications';

import { ActionButtons } from '@/components/layout/ActionButtons';
import { ListFrame } from '@/components/layout/ListFrame';
import { EmptyState } from '@/components/ui/EmptyState';
import { NextPageButton } from '@/components/ui/NextPageButton';
import { QueryFallback } from '@/components/ui/QueryBoundary';
import { usePagedApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';

import { NotificationCard } from '../components/NotificationCard';
import { useReadState } from '../useReadState';

export function InboxScreen() {
  const { t } = useLocale();
  const query = usePagedApiQuery(notificationEndpoints.list, { query: {} });
  const { markRead, isUnread } = useReadState();
  const newestUnread = query.data?.find(isUnread);
  return (
    <ListFrame
      title={t('navigation.links.Inbox')}
      items={query.data}
      getItemKey={({ id }) => id}
      renderItem={({ item }) => (
        <NotificationCard notification={item} isUnread={isUnread(item)} onMarkRead={markRead} />
      )}
      emptyState={
        query.data ? (
          <EmptyState
            icon="notifications"
            title={t('notifications.inbox.emptyTitle')}
            message={t('notifications.inbox.emptyMessage')}
          />
        ) : (
          <QueryFallback query={query} />
        )
      }
      afterItems={<NextPageButton label={t('notifications.inbox.loadOlder')} query={query} />}
      footer={
        newestUnread && (
          <ActionButtons
            primary={{
              label: t('notifications.inbox.markAllRead'),
              icon: 'checkmark-done',
              onPress: () => markRead({ lastId: newestUnread.id }),
            }}
          />
        )
      }
    />
  );
}
