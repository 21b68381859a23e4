import { Controller } from 'react-hook-form';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { EmojiPicker } from '@/components/form/EmojiPicker';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { TextField } from '@/components/form/TextField';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';
import { useFamily, useViewer } from '@/lib/session/useOverview';

import { SplitTiles } from '../components/SplitTiles';
import { useProposalForm } from '../useProposalForm';

const SUGGESTED_ICONS = ['car', 'plant', 'dog', 'cooking', 'broom', 'laundry', 'shopping', 'book'] as const;

export function ProposeTaskScreen() {
  const { t, formatCoinValue } = useLocale();
  const family = useFamily();
  const { savePercent } = useViewer();
  const { form, submission, reward, submitForm } = useProposalForm();
  const { control } = form;
  return (
    <ScreenFrame
      title={t('tasks.propose.title')}
      subtitle={t('tasks.propose.subtitle')}
      footer={
        <SubmitButtons
          label={t('tasks.propose.submit')}
          icon="send"
          onPress={submitForm}
          mutation={submission}
        />
      }
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('tasks.propose.titleField')}
          placeholder={t('tasks.propose.titleExample')}
        />
        <TextField
          control={control}
          name="reward"
          label={t('tasks.propose.rewardField')}
          hint={reward ? t('tasks.moneyValue', { money: formatCoinValue(reward, family) }) : undefined}
          inputMode="numeric"
        />
        {reward !== undefined && <SplitTiles coins={reward} savePercent={savePercent} />}
        <Controller
          control={control}
          name="icon"
          render={({ field }) => (
            <EmojiPicker value={field.value} onChange={field.onChange} suggestions={SUGGESTED_ICONS} />
          )}
        />
      </Card>
      <DiscardGuard isDirty={form.formState.isDirty} mutation={submission} />
    </ScreenFrame>
  );
}
