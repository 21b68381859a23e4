import { LIVE_UNAUTHENTICATED_CLOSE_CODE } from '@kaurimi/core/api/system';
import { beforeAll, expect, test } from 'vitest';

import { addMember, confirmEmail, createFamily, signIn, unlockPin } from '../../test/support/families';
import { createHttpClient } from '../../test/support/httpClient';
import { openLiveSocket } from '../../test/support/liveSocket';
import { createPopulatedFamily } from '../../test/support/populatedFamily';
import {
  buildSampleCall,
  ENDPOINTS,
  getRouteName,
  rollBackAllWrites,
  sendCall,
} from '../../test/support/sampleCalls';
import { setUpTestServer, TEST_START_TIME } from '../../test/support/testServer';
import { EXPECTED_CALLERS } from './expectedAccess';

const server = setUpTestServer({ services: { billing: { getPlan: async () => 'premium' } } });
const DENIAL_CODES = [
  'unauthenticated',
  'forbidden',
  'family_required',
  'pin_required',
  'not_found',
  'email_required',
];
const CHILD_BALANCE_PREFIX = /\b73910\d\d\b/;
let callers;
let ids;

beforeAll(async () => {
  const fixture = await createPopulatedFamily(server);
  const { parent, child, sibling, relative } = fixture;
  const removedMember = await addMember(server, parent, { name: 'Ben', role: 'parent' });
  await confirmEmail(server, removedMember);
  await parent.delete(`/members/${removedMember.id}`);
  const otherParent = (await createFamily(server, { plan: 'premium', childNames: [] })).parent;
  await unlockPin(otherParent);
  const parentWithoutPin = await signIn(server, parent.email);
  const nobody = createHttpClient(server.url);
  callers = { nobody, removedMember, relative, otherParent, sibling, child, parentWithoutPin, parent };
  ids = fixture.ids;
  await rollBackAllWrites(server);
});

function callRoute(callerName, endpoint) {
  return sendCall(
    callers[callerName],
    endpoint,
    buildSampleCall(endpoint, ids, TEST_START_TIME.slice(0, 10)),
  );
}

async function listRoutesRevealing(callerName, pattern) {
  const routeNames = [];
  for (const endpoint of ENDPOINTS.filter(({ method }) => method === 'GET')) {
    const call = buildSampleCall(endpoint, ids, TEST_START_TIME.slice(0, 10));
    const { memberId, ...unfilteredQuery } = call.query;
    for (const query of [call.query, unfilteredQuery]) {
      const { body } = await sendCall(callers[callerName], endpoint, { ...call, query });
      if (pattern.test(Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body)))
        routeNames.push(getRouteName(endpoint));
    }
  }
  return routeNames;
}

test('every route that the server registers has an expected access', () => {
  const registeredRoutes = Object.entries(server.fastify.swagger().paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`),
  );
  // OpenAPI cannot describe the WebSocket route.
  expect([...registeredRoutes, 'GET /live'].sort()).toEqual([...EXPECTED_CALLERS.keys()].sort());
});

test.each(ENDPOINTS.map((endpoint) => [getRouteName(endpoint), endpoint]))(
  '%s admits exactly the expected callers',
  async (routeName, endpoint) => {
    const admittedCallers = [];
    for (const callerName of Object.keys(callers)) {
      const { body } = await callRoute(callerName, endpoint);
      // A batch reports each refusal inside a successful reply.
      if (!DENIAL_CODES.includes(body.code ?? body.refused?.[0]?.code)) admittedCallers.push(callerName);
    }
    expect(admittedCallers.sort()).toEqual([...EXPECTED_CALLERS.get(routeName)].sort());
  },
);

test('GET /live admits exactly the expected callers', async () => {
  const admittedCallers = [];
  for (const [callerName, { token }] of Object.entries(callers)) {
    const { closeCode } = await openLiveSocket(server, token);
    if (closeCode !== LIVE_UNAUTHENTICATED_CLOSE_CODE) admittedCallers.push(callerName);
  }
  expect(admittedCallers.sort()).toEqual([...EXPECTED_CALLERS.get('GET /live')].sort());
});

test.each(['nobody', 'removedMember', 'otherParent'])(
  "no reply to %s holds an id of the family's records",
  async (callerName) => {
    expect(await listRoutesRevealing(callerName, new RegExp(Object.values(ids).join('|')))).toEqual([]);
  },
);

test.each(['sibling', 'relative'])("no reply to a %s holds the child's balance", async (callerName) => {
  expect(await listRoutesRevealing(callerName, CHILD_BALANCE_PREFIX)).toEqual([]);
});

test("a parent's replies do hold the child's balance", async () => {
  expect(await listRoutesRevealing('parent', CHILD_BALANCE_PREFIX)).toContain('GET /members');
});
