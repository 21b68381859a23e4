import type { Member } from '@kaurimi/core/api/members';
import { INVITE_CODE_LENGTH, INVITE_LIFETIME_DAYS } from '@kaurimi/core/rules/limits';
import { View } from 'react-native';

import { Row } from '@/components/layout/Row';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { corner, space } from '@/design/metrics';
import { createStyleHook } from '@/design/theme';
import { useLocale } from '@/lib/i18n/useLocale';

const GROUP_LENGTH = INVITE_CODE_LENGTH / 2;

function formatInviteCode(code: string): string {
  return `${code.slice(0, GROUP_LENGTH)}-${code.slice(GROUP_LENGTH)}`;
}

function InstructionRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <IconTile icon={icon} size={36} />
      <AppText>{text}</AppText>
    </Row>
  );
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
      <InstructionRow icon="phone-portrait" text={t('members.invite.openApp', { name: member.name })} />
      <InstructionRow icon="keypad" text={t('members.invite.typeCode', { button: t('auth.join.title') })} />
      {needsEmail && (
        <InstructionRow icon="mail" text={t('members.invite.confirmEmail', { name: member.name })} />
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
