import { once } from 'node:events';

import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

/** Resolves once the server has accepted or refused `token`. */
export async function openLiveSocket(server, token) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/live`);
  onTestFinished(() => socket.terminate());
  const subscription = { messageCount: 0, closeCode: null };
  socket.on('message', () => (subscription.messageCount += 1));
  socket.on('close', (closeCode) => (subscription.closeCode = closeCode));
  await once(socket, 'open');
  socket.send(token ?? '');
  await Promise.race([once(socket, 'message'), once(socket, 'close')]);
  return subscription;
}
