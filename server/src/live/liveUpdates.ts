import websocket, { type WebSocket } from '@fastify/websocket';
import { RefusalError } from '@kaurimi/core/api/refusals';
import {
  LIVE_CHANGE_MESSAGE,
  LIVE_UNAUTHENTICATED_CLOSE_CODE,
  systemEndpoints,
} from '@kaurimi/core/api/system';
import type { FastifyInstance } from 'fastify';

import { createContext } from '../context/transaction';
import { defineStatement } from '../db/connection';
import { authenticateToken } from '../http/authenticate';
import type { Runtime } from '../runtime';
import { startChangeListener } from './changeListener';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const PING_INTERVAL_MS = 30_000;
const MAX_MESSAGE_BYTES = 256;

const selectFamilySessionIds = defineStatement<{ id: string }>(
  'select_family_session_ids',
  'select sessions.id from sessions join members on members.id = sessions.member_id where members.family_id = $1',
);

/** Registers the WebSocket route that tells a family's devices to refetch after each committed write. */
export async function registerLiveUpdates(server: FastifyInstance, runtime: Runtime): Promise<void> {
  /** For each family id, its open sockets and their session ids. */
  const subscriptions = new Map<string, Map<WebSocket, string>>();

  async function notifyFamily(familyId: string): Promise<void> {
    const subscribers = [...(subscriptions.get(familyId) ?? [])];
    if (subscribers.length === 0) return;
    try {
      // The change may have revoked a session, which must receive no further events.
      const sessions = await runtime.poolAccess.runStatement(selectFamilySessionIds, [familyId]);
      for (const [socket, sessionId] of subscribers) {
        if (sessions.some(({ id }) => id === sessionId)) socket.send(LIVE_CHANGE_MESSAGE);
        else socket.close(LIVE_UNAUTHENTICATED_CLOSE_CODE);
      }
    } catch (error) {
      runtime.log.warn({ err: error, familyId }, 'Live update failed; closing sockets so clients reconnect');
      for (const [socket] of subscribers) socket.close();
    }
  }

  async function subscribeSocket(socket: WebSocket, token: string): Promise<void> {
    const { id: sessionId, familyId } = await authenticateToken(createContext(runtime), token);
    if (familyId === null) return socket.close(LIVE_UNAUTHENTICATED_CLOSE_CODE);
    if (socket.readyState !== socket.OPEN) return;
    const subscribers = subscriptions.get(familyId) ?? new Map<WebSocket, string>();
    subscriptions.set(familyId, subscribers.set(socket, sessionId));
    socket.on('close', () => {
      subscribers.delete(socket);
      if (subscribers.size === 0) subscriptions.delete(familyId);
    });
    // Covers changes that the client missed while it was disconnected.
    socket.send(LIVE_CHANGE_MESSAGE);
  }

  function handleConnection(socket: WebSocket): void {
    const authenticationTimer = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);
    let hasAnsweredPing = true;
    const pingTimer = setInterval(() => {
      if (!hasAnsweredPing) return socket.terminate();
      hasAnsweredPing = false;
      socket.ping();
    }, PING_INTERVAL_MS);
    socket.on('pong', () => (hasAnsweredPing = true));
    socket.on('close', () => {
      clearTimeout(authenticationTimer);
      clearInterval(pingTimer);
    });
    socket.once('message', (token) => {
      clearTimeout(authenticationTimer);
      subscribeSocket(socket, String(token)).catch((error) =>
        socket.close(error instanceof RefusalError ? LIVE_UNAUTHENTICATED_CLOSE_CODE : undefined),
      );
    });
  }

  await server.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  server.get(systemEndpoints.subscribe.path, { websocket: true }, handleConnection);

  const stopListener = startChangeListener(runtime, {
    onChange: (familyId) => void notifyFamily(familyId),
    onConnect: () => subscriptions.forEach((_subscribers, familyId) => void notifyFamily(familyId)),
  });
  server.addHook('onClose', stopListener);
}
