import { familyEndpoints } from '@kaurimi/core/api/family';
import { refusals } from '@kaurimi/core/api/refusals';

import { NOW } from './records';
import { fillField, pressControl } from './renderApp';

/** Refuses `endpoint` with `pin_required` until the app has unlocked, and then calls `handler`. */
export function handleWithPin(backend, endpoint, handler) {
  backend.refuse(endpoint, refusals.pinRequired);
  backend.handle(familyEndpoints.unlock, () => {
    backend.handle(endpoint, handler);
    return { unlockedUntil: NOW };
  });
}

export async function enterPin() {
  await fillField('Parent PIN', '1234');
  await pressControl('Unlock');
}
