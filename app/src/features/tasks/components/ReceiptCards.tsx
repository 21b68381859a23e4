import type { EndpointResponse } from '@kaurimi/core/api/endpoint';
import type { requestEndpoints } from '@kaurimi/core/api/requests';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Separator } from '@/components/ui/Separator';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

import { formatRounding } from '../taskText';
import { DetailRow } from './DetailRow';
import { PraiseNotice } from './PraiseNotice';
import { SubmittedPhotoCard } from './SubmittedPhotoCard';
import { TaskHeading } from './TaskHeading';
import { TaskOwner } from './TaskOwner';

export function ReceiptCards({ receipt }: { receipt: EndpointResponse<typeof requestEndpoints.getReceipt> }) {
  const locale = useLocale();
  const { t, formatInstant, formatPercent } = locale;
  const { timeZone } = useFamily();
  const { request, decidedByName, transactions } = receipt;
  const { coins, paidCoins, savePercent, doneAt, decidedAt } = request;
  if (paidCoins === null || savePercent === null || doneAt === null || decidedAt === null) {
    return (
      <EmptyState
        icon="hourglass"
        title={t('tasks.receipt.unpaidTitle')}
        message={t('tasks.receipt.unpaidMessage')}
      />
    );
  }
  const rewardRows = transactions.filter(({ causeType }) => causeType === 'completion');
  const goalRow = transactions.find(({ bucket }) => bucket === 'goal');
  return (
    <>
      <Card>
        <TaskHeading title={request.title} icon={request.icon ?? 'star'} coins={paidCoins} />
        <PraiseNotice reward={request} />
        <DetailRow label={t('tasks.receipt.doneBy')} value={<TaskOwner memberId={request.memberId} />} />
        <DetailRow label={t('tasks.receipt.doneAt')} value={formatInstant(doneAt, timeZone)} />
        {decidedByName === null ? (
          <DetailRow label={t('tasks.detail.approval')} value={t('tasks.detail.automatic')} />
        ) : (
          <DetailRow label={t('tasks.receipt.approvedBy')} value={decidedByName} />
        )}
        <DetailRow label={t('tasks.receipt.approvedAt')} value={formatInstant(decidedAt, timeZone)} />
      </Card>
      <Card title={t('tasks.receipt.splitTitle')}>
        {coins !== paidCoins && (
          <DetailRow label={t('tasks.receipt.listedReward')} value={<CoinAmount coins={coins} />} />
        )}
        <DetailRow label={t('tasks.receipt.paidReward')} value={<CoinAmount coins={paidCoins} />} />
        <DetailRow label={t('tasks.receipt.savePercent')} value={formatPercent(savePercent)} />
        <AppText variant="caption" color="secondary">
          {formatRounding(paidCoins, savePercent, locale)}
        </AppText>
        <Separator />
        {rewardRows.map((transaction) => (
          <DetailRow
            key={transaction.id}
            label={t(`common.bucket.${transaction.bucket}`)}
            value={<CoinAmount coins={transaction.coins} variant="heading" isSigned />}
          />
        ))}
        {goalRow && (
          <Notice
            icon="star"
            message={t('tasks.receipt.movedToGoal', { count: goalRow.coins, title: goalRow.note })}
          />
        )}
      </Card>
      {request.photoUrl && <SubmittedPhotoCard url={request.photoUrl} />}
    </>
  );
}
