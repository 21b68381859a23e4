import type { LeaderboardSettings } from '@kaurimi/core/api/leaderboard';

import { ChoiceGroup } from '@/components/form/ChoiceGroup';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { SwitchRow } from '@/components/form/SwitchRow';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { LapsedNotice } from '@/features/plan/components/LapsedNotice';
import { useIsPremium } from '@/features/plan/useIsPremium';
import { useLocale } from '@/lib/i18n/useLocale';

import { useBoardSettingsForm } from '../useBoardSettingsForm';

export function BoardSettingsForm({ settings }: { settings: LeaderboardSettings }) {
  const { t } = useLocale();
  const isPremium = useIsPremium();
  const { members, setIsOnBoard, views, defaultView, setDefaultView, isDirty, mutation } =
    useBoardSettingsForm(settings);
  const getViewName = (view: typeof defaultView) => t(`leaderboard.views.${view ?? 'automatic'}.name`);
  return (
    <ScreenFrame
      title={t('leaderboard.settings.title')}
      footer={
        isPremium && (
          <SubmitButtons
            label={t('common.save')}
            isDisabled={!isDirty}
            onPress={mutation.mutate}
            mutation={mutation}
          />
        )
      }
    >
      <LapsedNotice />
      <Card>
        {isPremium ? (
          <ChoiceGroup
            label={t('leaderboard.settings.defaultView')}
            hint={t(`leaderboard.views.${defaultView ?? 'automatic'}.description`)}
            choices={[null, ...views].map((view) => ({ value: view, label: getViewName(view) }))}
            value={defaultView}
            onChange={setDefaultView}
          />
        ) : (
          <ListRow title={t('leaderboard.settings.defaultView')} subtitle={getViewName(defaultView)} />
        )}
      </Card>
      <Card title={t('leaderboard.settings.members')} description={t('leaderboard.settings.membersHint')}>
        {members.map(({ id, name, role, isOnBoard }) => (
          <SwitchRow
            key={id}
            label={name}
            hint={t(`common.role.${role}`)}
            value={isOnBoard}
            isDisabled={!isPremium}
            onChange={(value) => setIsOnBoard(id, value)}
          />
        ))}
      </Card>
      <DiscardGuard isDirty={isDirty} mutation={mutation} />
    </ScreenFrame>
  );
}
