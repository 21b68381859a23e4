import { MAX_REWARD } from '@kaurimi/core/rules/limits';
import { useController, useWatch } from 'react-hook-form';

import { rewardInputSchema } from '@/components/form/coinInputSchemas';
import { EmojiPicker } from '@/components/form/EmojiPicker';
import { TextField } from '@/components/form/TextField';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily } from '@/lib/session/useOverview';

import type { TaskFieldsProps } from '../taskFormSchema';

export function BasicFields({ control }: TaskFieldsProps) {
  const { t, formatCoinValue } = useLocale();
  const family = useFamily();
  const { field: icon } = useController({ control, name: 'icon' });
  const reward = rewardInputSchema.safeParse(useWatch({ control, name: 'reward' })).data;
  return (
    <>
      <TextField control={control} name="title" label={t('taskEditor.form.title')} />
      <TextField
        control={control}
        name="reward"
        label={t('taskEditor.form.reward')}
        hint={
          reward
            ? t('tasks.moneyValue', { money: formatCoinValue(reward, family) })
            : t('taskEditor.form.rewardRange', { limit: MAX_REWARD })
        }
        inputMode="numeric"
        selectTextOnFocus
      />
      <EmojiPicker value={icon.value} onChange={icon.onChange} />
    </>
  );
}
