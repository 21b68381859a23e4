import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import { Fragment } from 'react';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { Avatar } from '@/components/ui/Avatar';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { ListRow } from '@/components/ui/ListRow';
import { Separator } from '@/components/ui/Separator';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

import { RequestSummary } from './RequestSummary';

interface ApproveAllSheetProps {
  requests: ApprovalRequest[];
  onConfirm(): void;
  onClose(): void;
}

/** Totals the completions. Other requests are listed one by one, because their approval cannot be undone. */
export function ApproveAllSheet({ requests, onConfirm, onClose }: ApproveAllSheetProps) {
  const { t } = useLocale();
  const { members } = useOverview();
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
          <Fragment key={member.id}>
            <Separator />
            <ListRow
              leading={<Avatar member={member} size={48} />}
              title={member.name}
              subtitle={rewardTotal > 0 ? t('approvals.batch.taskCount', { count: completions.length }) : ''}
              trailing={rewardTotal > 0 && <CoinAmount coins={rewardTotal} isSigned />}
            />
            {otherRequests.map((request) => (
              <RequestSummary key={request.id} request={request} savePercent={member.savePercent} />
            ))}
          </Fragment>
        );
      })}
    </ConfirmSheet>
  );
}
