import { create } from 'zustand';

import { CancelledError } from '@/lib/api/errors';

interface PinRequest {
  resolve(): void;
  reject(error: CancelledError): void;
}

export const usePinPromptStore = create(() => ({ requests: [] as PinRequest[] }));

/** Opens the PIN sheet. Resolves once the server has unlocked the session; rejects if the user closes it. */
export function requestPinUnlock(): Promise<void> {
  return new Promise((resolve, reject) =>
    usePinPromptStore.setState(({ requests }) => ({ requests: [...requests, { resolve, reject }] })),
  );
}

function takeRequests(): PinRequest[] {
  const { requests } = usePinPromptStore.getState();
  usePinPromptStore.setState({ requests: [] });
  return requests;
}

export function completePinRequests(): void {
  for (const request of takeRequests()) request.resolve();
}

export function cancelPinRequests(): void {
  for (const request of takeRequests()) request.reject(new CancelledError('PIN prompt was closed'));
}
