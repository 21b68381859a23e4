import type { Member } from '@kaurimi/core/api/members';
import { INVITE_LIFETIME_DAYS } from '@kaurimi/core/rules/limits';

import { AppText } from '@/components/ui/AppText';
import { CodeDisplay } from '@/components/ui/CodeDisplay';
import { IconTextRow } from '@/components/ui/IconTextRow';
import { useLocale } from '@/lib/i18n/useLocale';

export function InviteCodePanel({ member, inviteCode }: { member: Member; inviteCode: string }) {
  const { t } = useLocale();
  const { name } = member;
  const needsEmail = member.role !== 'child' && member.userId === null;
  return (
    <>
      <CodeDisplay code={inviteCode} />
      <IconTextRow icon="phone-portrait" text={t('members.invite.openApp', { name })} />
      <IconTextRow icon="keypad" text={t('members.invite.typeCode', { button: t('auth.join.title') })} />
      {needsEmail && <IconTextRow icon="mail" text={t('members.invite.confirmEmail', { name })} />}
      <AppText variant="caption" color="secondary">
        {t('members.invite.validity', { days: INVITE_LIFETIME_DAYS })}
      </AppText>
    </>
  );
}
