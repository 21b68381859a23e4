import { useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { AccountLanguageChoice } from '@/features/auth/components/AccountLanguageChoice';
import { SignOutSheet } from '@/features/auth/components/SignOutSheet';
import { useLocale } from '@/lib/i18n/useLocale';
import { useHome } from '@/lib/session/useOverview';

export function AccountCard() {
  const { t } = useLocale();
  const { user, overview } = useHome();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <Card
      overline={t('navigation.sections.account')}
      title={overview?.viewer.name ?? t('settings.account.title')}
      description={user?.email}
      trailing={overview && <Avatar member={overview.viewer} />}
    >
      <AccountLanguageChoice />
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t('auth.signOut.action')}
        onPress={() => setIsSignOutOpen(true)}
      />
      {isSignOutOpen && <SignOutSheet onClose={() => setIsSignOutOpen(false)} />}
    </Card>
  );
}
