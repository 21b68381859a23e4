import { ActionButtons } from '@/components/layout/ActionButtons';
import type { ButtonProps } from '@/components/ui/Button';
import type { MutationState } from '@/lib/useGuardedMutation';

interface SubmitButtonsProps extends Omit<ButtonProps, 'isLoading'> {
  mutation: MutationState;
  secondary?: ButtonProps;
}

/** A form's main button, with the pending state and the error of `mutation`. */
export function SubmitButtons({ mutation, secondary, ...buttonProps }: SubmitButtonsProps) {
  const primary = { ...buttonProps, isLoading: mutation.isPending };
  return <ActionButtons primary={primary} secondary={secondary} error={mutation.error} />;
}
