import { relativeEndpoints } from '@kaurimi/core/api/familyLinks';
import { useIsFocused } from '@react-navigation/native';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { SettingsButton } from '@/features/settings/components/SettingsButton';
import { useApiQuery } from '@/lib/api/useApiQuery';
import { useLocale } from '@/lib/i18n/useLocale';
import { useHome } from '@/lib/session/useOverview';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { AcceptLinkForm } from '../components/AcceptLinkForm';
import { LinkedFamilyList } from '../components/LinkedFamilyList';

// A relative receives no live updates from a linked family.
const POLL_INTERVAL_MS = 15_000;

export function RelativeHomeScreen() {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const { user, isRelative } = useHome();
  const refetchIntervalMs = useIsFocused() ? POLL_INTERVAL_MS : undefined;
  const query = useApiQuery(relativeEndpoints.getHome, {}, { refetchIntervalMs });
  return (
    <ScreenFrame
      title={t('familyLinks.home.title')}
      subtitle={user?.email}
      headerActions={isRelative && <SettingsButton />}
    >
      <QueryBoundary query={query}>
        {({ families, gifts }) =>
          families.length > 0 ? (
            <LinkedFamilyList families={families} gifts={gifts} />
          ) : (
            <Card title={t('familyLinks.accept.title')} description={t('familyLinks.accept.explanation')}>
              <AcceptLinkForm />
            </Card>
          )
        }
      </QueryBoundary>
      {isRelative && (
        <Button
          variant="plain"
          label={t('familyLinks.home.startFamily')}
          onPress={() => navigation.navigate('Start')}
        />
      )}
    </ScreenFrame>
  );
}
