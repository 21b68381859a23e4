import type { Member } from '@kaurimi/core/api/members';
import { splitReward } from '@kaurimi/core/rules/split';
import { AGE_GROUPS, calculateWeeklyCoins } from '@kaurimi/core/rules/starterTasks';
import { StackActions } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { FieldFrame } from '@/components/form/FieldFrame';
import { SegmentedControl } from '@/components/form/SegmentedControl';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { PulseOnChange } from '@/components/motion/PulseOnChange';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { useStarterTasks } from '../useStarterTasks';
import { StarterTaskRow } from './StarterTaskRow';

const REWARD_MULTIPLIERS = [1, 2, 5, 10];

interface StarterTaskPickerProps {
  member: Member;
  onAdded(): void;
}

/** `children` are shown above the age groups. */
export function StarterTaskPicker({ member, onAdded, children }: PropsWithChildren<StarterTaskPickerProps>) {
  const { t, formatCoinValue, formatPercent } = useLocale();
  const family = useFamily();
  const navigation = useAppNavigation();
  const starterTasks = useStarterTasks(member, onAdded);
  const { selectedOptions, creation } = starterTasks;
  const weeklyCoins = calculateWeeklyCoins(selectedOptions);

  const roundsSavingsToZero =
    member.savePercent > 0 &&
    selectedOptions.some(({ reward }) => splitReward(reward, member.savePercent).savings === 0);

  const footer = (
    <>
      <PulseOnChange value={weeklyCoins}>
        <AppText variant="bodyStrong" align="center" aria-live="polite">
          {t('taskEditor.starter.weeklyCost', {
            count: weeklyCoins,
            money: formatCoinValue(weeklyCoins, family),
          })}
        </AppText>
      </PulseOnChange>
      <SubmitButtons
        label={t('taskEditor.starter.submit', { count: selectedOptions.length })}
        isDisabled={selectedOptions.length === 0}
        onPress={() => creation.mutate(selectedOptions)}
        mutation={creation}
        secondary={{
          label: t('taskEditor.starter.writeOwn'),
          onPress: () => navigation.dispatch(StackActions.replace('TaskForm')),
        }}
      />
    </>
  );

  return (
    <ScreenFrame
      title={t('taskEditor.starter.title')}
      subtitle={t('taskEditor.starter.subtitle', { name: member.name })}
      footer={footer}
    >
      {children}
      <FieldFrame label={t('taskEditor.starter.age')}>
        <SegmentedControl
          label={t('taskEditor.starter.age')}
          choices={AGE_GROUPS.map((value) => ({ value, label: t(`taskEditor.starter.ageGroups.${value}`) }))}
          value={starterTasks.ageGroup}
          onChange={starterTasks.changeAgeGroup}
        />
      </FieldFrame>
      <Card>
        {starterTasks.options.map((option) => (
          <StarterTaskRow
            key={option.key}
            option={option}
            onPress={() => starterTasks.toggleOption(option.key)}
          />
        ))}
      </Card>
      <FieldFrame label={t('taskEditor.starter.rewardSize')} hint={t('taskEditor.starter.rewardSizeHint')}>
        <SegmentedControl
          label={t('taskEditor.starter.rewardSize')}
          choices={REWARD_MULTIPLIERS.map((value) => ({
            value,
            label: t('taskEditor.starter.multiplier', { value }),
          }))}
          value={starterTasks.rewardMultiplier}
          onChange={starterTasks.setRewardMultiplier}
        />
      </FieldFrame>
      {roundsSavingsToZero && (
        <Notice
          tone="neutral"
          message={t('taskEditor.starter.savesNothing', { percent: formatPercent(member.savePercent) })}
        />
      )}
    </ScreenFrame>
  );
}
