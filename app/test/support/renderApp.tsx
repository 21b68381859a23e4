import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createApp } from '@/createApp';
import { secureStorage } from '@/lib/session/secureStorage';

/** A user who has signed in by e-mail and has no family. */
export const NEW_USER = { id: 'new-user' };

/** Renders the whole app on `backend`, signed in as `member` when one is given, at the deep link `path`. */
export async function renderApp(backend, member = undefined, { path = '', ...services } = {}) {
  if (member) {
    await secureStorage.setItem(
      'kaurimi.session',
      JSON.stringify({ version: 1, token: member.id, ownerId: member.id }),
    );
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`kaurimi://app/${path}`);
  const { httpAdapter, createWebSocket } = backend;
  const App = createApp({ apiUrl: 'https://kaurimi.example', httpAdapter, createWebSocket, ...services });
  return render(<App />);
}

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function fillField(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
