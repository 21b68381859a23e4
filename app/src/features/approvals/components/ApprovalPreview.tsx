import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import { splitReward } from '@kaurimi/core/rules/split';

import { Row } from '@/components/layout/Row';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { Notice } from '@/components/ui/Notice';
import { RemotePhoto } from '@/components/ui/RemotePhoto';
import { StatTile } from '@/components/ui/StatTile';
import { BUCKET_TONES } from '@/design/bucketTones';
import { corner } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

import { getRequestDetail } from '../requestText';

interface ApprovalPreviewProps {
  request: ApprovalRequest;
  /** The amount in the form, which may differ from `request.coins`. */
  coins: number;
  savePercent: number;
}

export function ApprovalPreview({ request, coins, savePercent }: ApprovalPreviewProps) {
  const styles = useStyles();
  const locale = useLocale();
  const family = useFamily();
  const { t, formatInstant, formatPercent } = locale;

  if (request.type !== 'completion') {
    return (
      <Row>
        <StatTile tone="accent" label={getRequestDetail(request, savePercent, family, locale)}>
          <CoinAmount coins={coins} variant="title" />
        </StatTile>
      </Row>
    );
  }

  const split = splitReward(coins, savePercent);
  return (
    <>
      {request.photoUrl && (
        <RemotePhoto
          url={request.photoUrl}
          label={t('approvals.sheet.photo', { title: request.title })}
          contentFit="contain"
          style={styles.photo}
        />
      )}
      {request.isBackdated && (
        <Notice
          tone="warning"
          icon="time"
          message={t('approvals.sheet.backdated', {
            time: formatInstant(request.createdAt, family.timeZone),
          })}
        />
      )}
      <Row gap="sm" align="stretch" wrap>
        <StatTile tone={BUCKET_TONES.spendable} label={t('common.bucket.spendable')}>
          <CoinAmount coins={split.spendable} variant="title" isSigned />
        </StatTile>
        <StatTile
          tone={BUCKET_TONES.savings}
          label={t('approvals.sheet.savings', { percent: formatPercent(savePercent) })}
        >
          <CoinAmount coins={split.savings} variant="title" isSigned />
        </StatTile>
      </Row>
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  photo: { height: 180, borderRadius: corner.lg, backgroundColor: palette.inset },
}));
