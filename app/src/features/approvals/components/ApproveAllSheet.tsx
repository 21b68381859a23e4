import type { ApprovalRequest } from '@kaurimi/core/api/requests';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

import { getRequestDetail, getRequestTitle } from '../requestText';

interface ApproveAllSheetProps {
  requests: ApprovalRequest[];
  onConfirm(): void;
  onClose(): void;
}

/** Totals the completions. Other requests are listed one by one, because their approval cannot be undone. */
export function ApproveAllSheet({ requests, onConfirm, onClose }: ApproveAllSheetProps) {
  const locale = useLocale();
  const { t } = locale;
  const { family, members } = useOverview();
  return (
    <ConfirmSheet
      title={t('approvals.batch.title')}
      message={t('approvals.batch.message')}
      confirm={{
        label: t('approvals.batch.confirm', { count: requests.length }),
        variant: 'good',
        onPress: onConfirm,
      }}
      onClose={onClose}
    >
      {members.map((member) => {
        const memberRequests = requests.filter(({ memberId }) => memberId === member.id);
        if (memberRequests.length === 0) return null;
        const completions = memberRequests.filter(({ type }) => type === 'completion');
        const otherRequests = memberRequests.filter(({ type }) => type !== 'completion');
        const rewardTotal = completions.reduce((sum, { coins }) => sum + coins, 0);
        return (
          <ListRow
            key={member.id}
            leading={<Avatar member={member} size={36} />}
            title={member.name}
            subtitle={rewardTotal > 0 ? t('approvals.batch.taskCount', { count: completions.length }) : ''}
            trailing={rewardTotal > 0 && <CoinAmount coins={rewardTotal} isSigned />}
          >
            {otherRequests.map((request) => (
              <AppText key={request.id} variant="caption" color="warning">
                {t('approvals.batch.otherRequest', {
                  title: getRequestTitle(request, t),
                  detail: getRequestDetail(request, member.savePercent, family, locale),
                })}
              </AppText>
            ))}
          </ListRow>
        );
      })}
    </ConfirmSheet>
  );
}
