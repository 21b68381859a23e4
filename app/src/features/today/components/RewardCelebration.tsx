import type { ApprovalRequest } from '@kaurimi/core/api/requests';
import { type RewardSplit, splitReward } from '@kaurimi/core/rules/split';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Column } from '@/components/layout/Column';
import { Row } from '@/components/layout/Row';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/design/metrics';
import { PraiseNotice } from '@/features/tasks/components/PraiseNotice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { RewardJars } from './RewardJars';

// Long praise or large text scrolls, so that the tasks stay reachable.
const MAX_WINDOW_HEIGHT_RATIO = 0.4;

interface RewardCelebrationProps {
  /** Newest first. */
  rewards: ApprovalRequest[];
  onDismiss(): void;
}

/** Each reward was rounded on its own, so the total cannot be split in one step. */
function sumSplits(rewards: ApprovalRequest[]): RewardSplit {
  const splits = rewards.map(({ paidCoins, savePercent }) => splitReward(paidCoins ?? 0, savePercent ?? 0));
  return {
    spendable: splits.reduce((sum, { spendable }) => sum + spendable, 0),
    savings: splits.reduce((sum, { savings }) => sum + savings, 0),
  };
}

export function RewardCelebration({ rewards, onDismiss }: RewardCelebrationProps) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  const split = sumSplits(rewards);
  const onlyReward = rewards.length === 1 ? rewards[0] : undefined;
  return (
    <Card tone="warning" style={styles.card}>
      <ScrollView tabIndex={0} nestedScrollEnabled style={[styles.scrollView, { maxHeight }]}>
        <Column role="region" aria-label={t('today.celebration.label')} aria-live="polite" gap="sm">
          <CardHeading
            title={t('today.celebration.title', { count: split.spendable + split.savings })}
            description={onlyReward?.title ?? t('today.celebration.taskCount', { taskCount: rewards.length })}
            trailing={
              <Row gap="xxs">
                {onlyReward && (
                  <IconButton
                    icon="receipt-outline"
                    color="accent"
                    label={t('tasks.receipt.open')}
                    onPress={() => navigation.navigate('Receipt', { requestId: onlyReward.id })}
                  />
                )}
                <IconButton icon="close" label={t('common.close')} onPress={onDismiss} />
              </Row>
            }
          />
          <RewardJars key={rewards[0]?.decidedAt} split={split} />
          {rewards.map((reward) => (
            <PraiseNotice key={reward.id} reward={reward} />
          ))}
        </Column>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  // With ScrollView's default of 1, Yoga stretches it to maxHeight however short its content is.
  scrollView: { flexGrow: 0 },
});
