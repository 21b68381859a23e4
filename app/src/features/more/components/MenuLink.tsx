import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

const MENU_LINKS = {
  Inbox: { icon: 'notifications', tone: 'accent' },
  Market: { icon: 'storefront', tone: 'warning' },
  Bills: { icon: 'receipt', tone: 'warning' },
  Cashout: { icon: 'cash', tone: 'warning' },
  SendCoins: { icon: 'paper-plane', tone: 'warning' },
  Allowances: { icon: 'calendar', tone: 'warning' },
  History: { icon: 'time', tone: 'warning' },
  Reports: { icon: 'bar-chart', tone: 'warning' },
  Members: { icon: 'people', tone: 'good' },
  Challenges: { icon: 'rocket', tone: 'good' },
  FamilyLinks: { icon: 'gift', tone: 'good' },
  Achievements: { icon: 'ribbon', tone: 'accent' },
  Settings: { icon: 'settings', tone: 'accent' },
} as const;

type MenuScreenName = keyof typeof MENU_LINKS;

const PREMIUM_SCREENS: MenuScreenName[] = ['Reports', 'Challenges', 'FamilyLinks'];

export function MenuLink({ screen, newCount = 0 }: { screen: MenuScreenName; newCount?: number }) {
  const { t, formatNumber } = useLocale();
  const navigation = useAppNavigation();
  const needsUpgrade = useFamily().plan === 'free' && PREMIUM_SCREENS.includes(screen);
  const label = t(`navigation.links.${screen}`);
  return (
    <ListRow
      leading={<IconTile {...MENU_LINKS[screen]} size={40} />}
      title={label}
      accessibilityLabel={newCount > 0 ? t('navigation.tabWithBadge', { label, count: newCount }) : label}
      trailing={
        <>
          {needsUpgrade && <Pill tone="warning" icon="star" label={t('common.premium')} />}
          {newCount > 0 && <Pill tone="danger" label={formatNumber(newCount)} />}
        </>
      }
      onPress={() => navigation.navigate(screen)}
    />
  );
}
