import { CenteredPage } from '@/components/layout/CenteredPage';
import { Column } from '@/components/layout/Column';
import { Button } from '@/components/ui/Button';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useServices } from '@/services/context';

import { LanguageChoice } from '../components/LanguageChoice';
import { WelcomeHero } from '../components/WelcomeHero';

export function WelcomeScreen() {
  const { t, changeLanguage } = useLocale();
  const { WelcomeFooter } = useServices();
  const navigation = useAppNavigation();
  return (
    <CenteredPage>
      <WelcomeHero />
      <Column gap="sm">
        <Button
          isLarge
          icon="mail"
          label={t('auth.welcome.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
        <Button
          isLarge
          variant="outline"
          icon="keypad"
          label={t('auth.join.title')}
          onPress={() => navigation.navigate('Join')}
        />
      </Column>
      <LanguageChoice onChange={changeLanguage} />
      {WelcomeFooter && <WelcomeFooter />}
    </CenteredPage>
  );
}
