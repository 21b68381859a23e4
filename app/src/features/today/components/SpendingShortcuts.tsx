import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import { IconTile } from '@/components/ui/IconTile';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ShortcutTile } from './ShortcutTile';

const SHORTCUTS = [
  { screenName: 'Market', icon: 'storefront' },
  { screenName: 'Bills', icon: 'receipt' },
] as const;

export function SpendingShortcuts() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  return (
    <Row gap="sm" align="stretch" wrap>
      {SHORTCUTS.map(({ screenName, icon }) => {
        const label = t(`navigation.links.${screenName}`);
        return (
          <ShortcutTile key={screenName} label={label} onPress={() => navigation.navigate(screenName)}>
            <IconTile icon={icon} />
            <AppText variant="bodyStrong">{label}</AppText>
          </ShortcutTile>
        );
      })}
    </Row>
  );
}
