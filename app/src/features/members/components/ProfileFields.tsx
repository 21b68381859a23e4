import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';

import { DateTimeField } from '@/components/form/DateTimeField';
import { TextField } from '@/components/form/TextField';
import { useLocale } from '@/lib/i18n/useLocale';
import { useOverview } from '@/lib/session/useOverview';

import type { AvatarDraft } from '../useAvatarDraft';
import type { ProfileValues } from '../useProfileForm';
import { AvatarField } from './AvatarField';

interface ProfileFieldsProps {
  control: Control<ProfileValues, unknown, ProfileValues>;
  avatar: AvatarDraft;
  colorIndex: number;
  /** More fields, shown after the name. */
  children?: ReactNode;
}

export function ProfileFields({ control, avatar, colorIndex, children }: ProfileFieldsProps) {
  const { t } = useLocale();
  const { today } = useOverview();
  const name = useWatch({ control, name: 'name' });
  const birthday = useController({ control, name: 'birthday' });
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('members.form.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {children}
      <DateTimeField
        mode="date"
        label={t('members.form.birthday')}
        hint={t('members.form.birthdayHint')}
        value={birthday.field.value ?? null}
        onChange={birthday.field.onChange}
        error={birthday.fieldState.error?.message}
        maximumDate={today}
        isClearable
      />
      <AvatarField avatar={avatar} name={name.trim()} colorIndex={colorIndex} />
    </>
  );
}
