import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Separator } from '@/components/ui/Separator';
import { SettingsButton } from '@/features/settings/components/SettingsButton';
import { useLocale } from '@/lib/i18n/useLocale';
import { useHome } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function StartScreen() {
  const { t } = useLocale();
  const { user } = useHome();
  const navigation = useAppNavigation();
  return (
    <ScreenFrame title={t('auth.start.title')} subtitle={user?.email} headerActions={<SettingsButton />}>
      <Card title={t('auth.start.heading')}>
        <ListRow
          leading={<IconTile icon="home" />}
          title={t('auth.createFamily.title')}
          subtitle={t('auth.start.createHint')}
          onPress={() => navigation.navigate('CreateFamily')}
        />
        <Separator />
        <ListRow
          leading={<IconTile icon="keypad" tone="good" />}
          title={t('auth.join.title')}
          subtitle={t('auth.start.joinHint')}
          onPress={() => navigation.navigate('AcceptInvite')}
        />
        <Separator />
        <ListRow
          leading={<IconTile icon="gift" tone="warning" />}
          title={t('auth.start.relative')}
          subtitle={t('auth.start.relativeHint')}
          onPress={() => navigation.navigate('RelativeHome')}
        />
      </Card>
    </ScreenFrame>
  );
}
