import type { MarketItem } from '@kaurimi/core/api/market';
import type { IconKey } from '@kaurimi/core/rules/icons';
import { Controller } from 'react-hook-form';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { EmojiPicker } from '@/components/form/EmojiPicker';
import { SubmitButtons } from '@/components/form/SubmitButtons';
import { TextField } from '@/components/form/TextField';
import { DeleteButton } from '@/components/layout/DeleteButton';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { Card } from '@/components/ui/Card';
import { useLocale } from '@/lib/i18n/useLocale';

import { useMarketItemForm } from '../useMarketItemForm';

const SUGGESTED_ICONS: IconKey[] = [
  'gift',
  'iceCream',
  'pizza',
  'movie',
  'game',
  'phone',
  'toy',
  'book',
  'ticket',
];

export function MarketItemForm({ item }: { item?: MarketItem }) {
  const { t } = useLocale();
  const { form, submission, deletion, submitForm } = useMarketItemForm(item);
  const { control } = form;
  return (
    <ScreenFrame
      title={t(item ? 'market.form.editTitle' : 'market.form.createTitle')}
      footer={<SubmitButtons label={t('common.save')} onPress={submitForm} mutation={submission} />}
    >
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('market.form.name')}
          placeholder={t('market.form.namePlaceholder')}
        />
        <Controller
          control={control}
          name="icon"
          render={({ field: { value, onChange } }) => (
            <EmojiPicker value={value} onChange={onChange} suggestions={SUGGESTED_ICONS} />
          )}
        />
        <TextField control={control} name="price" label={t('market.form.price')} inputMode="numeric" />
        <TextField
          control={control}
          name="stock"
          label={t('market.form.stock')}
          hint={t('market.form.stockHint')}
          inputMode="numeric"
        />
      </Card>
      {item && (
        <DeleteButton
          label={t('market.form.deleteAction', { name: item.name })}
          message={t('market.form.deleteMessage')}
          onConfirm={() => deletion.mutate(item)}
        />
      )}
      <DiscardGuard isDirty={form.formState.isDirty} mutation={deletion.isIdle ? submission : deletion} />
    </ScreenFrame>
  );
}
