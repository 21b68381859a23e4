import { Card } from '@/components/ui/Card';
import { SettingsLink } from '@/components/ui/SettingsLink';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { formatTimeZone } from '../searchTimeZones';

export function ParentSettingsCards() {
  const { t, formatMoney, formatNumber } = useLocale();
  const family = useFamily();
  const { navigate } = useAppNavigation();
  const coinRateText = t('settings.family.summary', {
    count: family.coinRate,
    rate: formatNumber(family.coinRate),
    money: formatMoney('1.00', family.currencyCode),
  });
  return (
    <>
      <Card
        overline={t('navigation.sections.family')}
        title={t('settings.parent.title')}
        description={t('settings.parent.description')}
      >
        <SettingsLink
          icon="home"
          tone="warning"
          title={t('settings.family.title')}
          subtitle={coinRateText}
          onPress={() => navigate('FamilySettings')}
        />
        <SettingsLink
          icon="trending-up"
          tone="good"
          title={t('settings.memberRules.title')}
          subtitle={t('settings.memberRules.summary')}
          onPress={() => navigate('MemberRules')}
        />
        <SettingsLink
          icon="earth"
          title={t('settings.timeZone.title')}
          subtitle={formatTimeZone(family.timeZone)}
          onPress={() => navigate('TimeZone')}
        />
        <SettingsLink
          icon="podium"
          title={t('settings.parent.leaderboard')}
          onPress={() => navigate('LeaderboardSettings')}
        />
        <SettingsLink
          icon="star"
          tone="warning"
          title={t('settings.parent.subscription')}
          subtitle={t(family.plan === 'premium' ? 'common.premium' : 'settings.parent.freePlan')}
          onPress={() => navigate('Upgrade')}
        />
      </Card>
      <Card title={t('auth.pin.label')}>
        <SettingsLink
          icon="keypad"
          title={t('settings.changePin.title')}
          onPress={() => navigate('ChangePin')}
        />
        <SettingsLink
          icon="mail"
          title={t('settings.resetPin.title')}
          subtitle={t('settings.resetPin.summary')}
          onPress={() => navigate('ResetPin')}
        />
      </Card>
    </>
  );
}
