import type { Member } from '@kaurimi/core/api/members';
import { useState } from 'react';

import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/lib/i18n/useLocale';

import type { MemberRemoval } from '../useMemberRemoval';

export function RemoveMemberButton({ member, removal }: { member: Member; removal: MemberRemoval }) {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  const { name } = member;
  const totalCoins = member.spendable + member.held + member.savings + member.goalBalance;
  return (
    <>
      <Button
        variant="outlineDanger"
        icon="person-remove"
        label={t('members.remove.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('members.remove.title', { name })}
          message={t('members.remove.message', { name })}
          confirm={{
            label: t('members.remove.confirm'),
            variant: 'danger',
            onPress: () => removal.mutate(member.id),
          }}
          mutation={removal}
          onClose={() => setIsConfirming(false)}
        >
          {totalCoins > 0 && (
            <Notice tone="warning" message={t('members.remove.balance', { name, count: totalCoins })} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
