import { useFormState } from 'react-hook-form';

import { ActionButtons } from '@/components/layout/ActionButtons';

import type { CoinAmountForm } from '../useCoinAmountForm';

interface ConfirmAmountButtonProps {
  form: CoinAmountForm;
  label: string;
  onPress(): void;
}

/** Turns busy in the frame after a valid submission. The sheet starts to close only a few frames later. */
export function ConfirmAmountButton({ form, label, onPress }: ConfirmAmountButtonProps) {
  const { isSubmitSuccessful } = useFormState({ control: form.control });
  return <ActionButtons primary={{ label, onPress, isLoading: isSubmitSuccessful }} />;
}
