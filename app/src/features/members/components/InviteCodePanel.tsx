import type { Member } from '@kaurimi/core/api/members';
import { INVITE_CODE_LENGTH, INVITE_LIFETIME_DAYS } from '@kaurimi/core/rules/limits';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { corner, space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

import { IconTextRow } from './IconTextRow';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;

function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

export function InviteCodePanel({ member, inviteCode }: { member: Member; inviteCode: string }) {
  const styles = useStyles();
  const { t } = useLocale();
  const needsEmail = member.role !== 'child' && member.userId === null;
  return (
    <>
      <View style={styles.codeBox}>
        <AppText variant="display" tone="accent" align="center" selectable style={styles.code}>
          {formatInviteCode(inviteCode)}
        </AppText>
      </View>
      <IconTextRow icon="phone-portrait" text={t('members.invite.openApp', { name: member.name })} />
      <IconTextRow icon="keypad" text={t('members.invite.typeCode', { button: t('auth.join.title') })} />
      {needsEmail && (
        <IconTextRow icon="mail" text={t('members.invite.confirmEmail', { name: member.name })} />
      )}
      <AppText variant="caption" color="secondary">
        {t('members.invite.validity', { days: INVITE_LIFETIME_DAYS })}
      </AppText>
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  codeBox: {
    paddingVertical: space.xxl,
    paddingHorizontal: space.sm,
    borderRadius: corner.lg,
    backgroundColor: palette.tones.accent.background,
  },
  code: { letterSpacing: space.xs },
}));
