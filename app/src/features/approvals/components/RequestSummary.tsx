import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { CoinAmount } from '@/components/ui/CoinAmount';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

import { getRequestDetail, getRequestTitle } from '../requestText';
import { RequestPicture } from './RequestPicture';

interface RequestSummaryProps {
  request: ApprovalRequest;
  savePercent: number;
  onPress?(): void;
}

export function RequestSummary({ request, savePercent, onPress }: RequestSummaryProps) {
  const locale = useLocale();
  const { t } = locale;
  const title = getRequestTitle(request, t);
  const detail = getRequestDetail(request, savePercent, useFamily(), locale);
  const coins = request.paidCoins ?? request.coins;
  const backdatedText = request.isBackdated ? t('approvals.request.backdated') : null;
  const labelParts = [title, t('common.coins', { count: coins }), detail, backdatedText];
  return (
    <ListRow
      title={title}
      leading={<RequestPicture request={request} />}
      trailing={!onPress && <View style={styles.chevronSpacer} />}
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
    >
      <Row gap="sm" wrap>
        <CoinAmount coins={coins} />
        {backdatedText && <Pill tone="warning" icon="time" label={backdatedText} />}
      </Row>
      <AppText variant="caption" color="secondary">
        {detail}
      </AppText>
    </ListRow>
  );
}

// Keeps the line breaks, and so the row's height, when a decision removes ListRow's chevron.
const styles = StyleSheet.create({ chevronSpacer: { width: 18 } });
