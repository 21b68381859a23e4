import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import { LIVE_CHANGE_MESSAGE } from '@kaurimi/core/api/system';
import { getTranslator } from '@kaurimi/core/i18n/translator';
import { AxiosError } from 'axios';

import { registerDefaultHandlers } from './defaultHandlers';
import { buildFamily, buildMember, NOW } from './records';

function matchPath(pathTemplate, url) {
  const match = new RegExp(`^${pathTemplate.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
  return match && { ...match.groups };
}

/**
 * An in-memory backend behind an axios adapter. Inputs and replies pass through core's endpoint schemas.
 * Tests edit `state`, add endpoints with `handle`, and make it slow, unreachable or refusing.
 */
export function createMemoryBackend() {
  const parent = buildMember({ name: 'Ada', role: 'parent' });
  const child = buildMember({ name: 'Mia', colorIndex: 1 });
  const handlers = new Map();
  const repliesByIdempotencyKey = new Map();
  const sockets = new Set();
  let replyGate = Promise.resolve();

  const backend = {
    parent,
    child,
    /** `overview` holds extra fields for the reply of GET /home. */
    state: {
      family: buildFamily({ ownerId: parent.userId }),
      members: [parent, child],
      tasks: [],
      requests: [],
      transactions: [],
      overview: {},
    },
    /** Every call that reached a handler, as `{ endpoint, params, query, body, viewer }`. */
    calls: [],
    isReachable: true,
    /** When true, writes are applied but their replies never arrive. */
    dropsWriteReplies: false,

    handle: (endpoint, handler) => handlers.set(endpoint, handler),
    refuse: (endpoint, refusal, params = {}) =>
      backend.handle(endpoint, () => {
        throw new RefusalError(refusal, params);
      }),
    listCalls: (endpoint) => backend.calls.filter((call) => call.endpoint === endpoint),
    /** Makes the backend slow: no reply arrives until the returned function is called. */
    holdReplies() {
      let releaseReplies;
      replyGate = new Promise((resolve) => (releaseReplies = resolve));
      return releaseReplies;
    },
    sendLiveUpdate: () => sockets.forEach((socket) => socket.onmessage({ data: LIVE_CHANGE_MESSAGE })),

    createWebSocket() {
      const socket = { send() {}, close: () => sockets.delete(socket) };
      sockets.add(socket);
      return socket;
    },
    async httpAdapter(config) {
      await replyGate;
      if (!backend.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      const idempotencyKey = config.headers['Idempotency-Key'];
      const reply = repliesByIdempotencyKey.get(idempotencyKey) ?? executeRequest(config);
      if (idempotencyKey && reply.status === 200) repliesByIdempotencyKey.set(idempotencyKey, reply);
      if (idempotencyKey && backend.dropsWriteReplies)
        throw new AxiosError('timeout', AxiosError.ECONNABORTED);
      return { ...reply, headers: { date: new Date(NOW).toUTCString() }, config };
    },
  };

  function callHandler(config) {
    const endpoint = [...handlers.keys()].find(
      ({ method, path }) => method === config.method.toUpperCase() && matchPath(path, config.url),
    );
    if (!endpoint) throw new RefusalError(refusals.notFound);
    const call = {
      endpoint,
      params: endpoint.params?.parse(matchPath(endpoint.path, config.url)),
      query: endpoint.query?.parse(config.params ?? {}),
      body: endpoint.body?.parse(JSON.parse(config.data)),
      // A token is the id of its member.
      viewer: backend.state.members.find(({ id }) => config.headers.Authorization === `Bearer ${id}`),
    };
    backend.calls.push(call);
    const result = handlers.get(endpoint)(call);
    return endpoint.response ? endpoint.response.parse(result) : result;
  }

  function executeRequest(config) {
    try {
      return { status: 200, data: callHandler(config) };
    } catch (error) {
      // The app reports any other exception as "offline", which would hide a mistake in a test.
      if (!(error instanceof RefusalError)) console.error(error);
      const { refusal = refusals.internalError, params } = error;
      return {
        status: refusal.status,
        data: { code: refusal.code, message: getTranslator('en')(refusal.messageKey, params) },
      };
    }
  }

  registerDefaultHandlers(backend);
  return backend;
}
