import { type BillKind, billKindSchema } from '@kaurimi/core/api/bills';
import { useController } from 'react-hook-form';

import { ChoiceGroup } from '@/components/form/ChoiceGroup';
import { useLocale } from '@/lib/i18n/useLocale';

import type { BillFormMethods } from '../billFormSchema';
import { BillKindTile } from './BillKindTile';

/** The title follows the kind until the parent types a title of their own. */
export function BillKindChoice({ form }: { form: BillFormMethods }) {
  const { t } = useLocale();
  const { value, onChange } = useController({ control: form.control, name: 'kind' }).field;
  const choices = billKindSchema.options.map((kind) => ({
    value: kind,
    label: t(`bills.kind.${kind}`),
    leading: <BillKindTile kind={kind} size={32} />,
  }));

  function changeKind(kind: BillKind): void {
    const hasDefaultTitle = form.getValues('title') === t(`bills.kind.${value}`);
    if (hasDefaultTitle) form.setValue('title', t(`bills.kind.${kind}`));
    onChange(kind);
  }

  return <ChoiceGroup label={t('bills.form.kind')} choices={choices} value={value} onChange={changeKind} />;
}
