import type { IssuedFamilyLink } from '@kaurimi/core/api/familyLinks';
import { INVITE_LIFETIME_DAYS } from '@kaurimi/core/rules/limits';

import { ActionButtons } from '@/components/layout/ActionButtons';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CodeDisplay } from '@/components/ui/CodeDisplay';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function LinkCodeFrame({ link }: { link: IssuedFamilyLink }) {
  const { t } = useLocale();
  const navigation = useAppNavigation();
  const name = link.relativeName;
  return (
    <ScreenFrame
      title={t('familyLinks.new')}
      footer={<ActionButtons primary={{ label: t('common.done'), onPress: navigation.goBack }} />}
    >
      <Card overline={t('familyLinks.code.label')} title={t('familyLinks.code.title', { name })}>
        <CodeDisplay code={link.code} />
        <AppText>{t('familyLinks.code.instructions', { name, button: t('auth.start.relative') })}</AppText>
      </Card>
      <Notice
        tone="warning"
        icon="time"
        message={t('familyLinks.code.validity', { days: INVITE_LIFETIME_DAYS })}
      />
    </ScreenFrame>
  );
}
