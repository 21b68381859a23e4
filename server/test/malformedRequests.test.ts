import { buildPath } from '@kaurimi/core/api/endpoint';
import pMap from 'p-map';
import { beforeAll, expect, test } from 'vitest';

import { createPopulatedFamily } from '../../test/support/populatedFamily';
import {
  buildSampleCall,
  convertToJsonSchema,
  ENDPOINTS,
  getRouteName,
  rollBackAllWrites,
  sendCall,
} from '../../test/support/sampleCalls';
import { createSeededRandom } from '../../test/support/seededRandom';
import { setUpTestServer, TEST_START_TIME } from '../../test/support/testServer';

const server = setUpTestServer({ variables: { REQUESTS_PER_MINUTE: '1000000' } });
const REQUEST_COUNT = 10_000;
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const ODD_NUMBERS = [0, -1, 0.5, 1e-9, 2 ** 31, 1e12, 2 ** 53, 1e308, -1e308];
const ODD_STRINGS = [
  '',
  ' ',
  '\0',
  'a\ud800',
  'a\r\nb',
  "'; --",
  '%',
  '{{count}}',
  '__proto__',
  '🐱'.repeat(40),
  'x'.repeat(3000),
  '-1',
  '9'.repeat(15),
  '9'.repeat(30),
  UNKNOWN_ID,
];
const ODD_DATES = ['0000-01-01', '1900-01-01', '2027-02-30', '2200-12-31', '9999-12-31'].flatMap((date) => [
  date,
  `${date}T23:59:59-23:59`,
]);
const ODD_VALUES = [
  undefined,
  null,
  true,
  [],
  [null],
  [[]],
  {},
  { length: 1e9 },
  ...ODD_NUMBERS,
  ...ODD_STRINGS,
  ...ODD_DATES,
];

let fixture;
beforeAll(async () => {
  fixture = await createPopulatedFamily(server);
  await server.query(`update sessions set pin_unlocked_until = '2100-01-01'`);
  await rollBackAllWrites(server);
});

/** Returns a value that is either arbitrary, or of the right type and at or beyond the bounds of `schema`. */
function generateOddValue(random, schema) {
  if (random.pickBoolean(0.4)) return random.pickItem(ODD_VALUES);
  if (schema.anyOf) return generateOddValue(random, random.pickItem(schema.anyOf));
  if (schema.enum) return random.pickItem(schema.enum);
  if (schema.format === 'uuid') return random.pickItem([UNKNOWN_ID, ...Object.values(fixture.ids)]);
  if (schema.format?.startsWith('date')) return random.pickItem(ODD_DATES);
  switch (schema.type) {
    case 'integer':
    case 'number':
      return random.pickItem([schema.minimum - 1, schema.minimum, schema.maximum, schema.maximum + 1]);
    case 'boolean':
      return random.pickBoolean();
    case 'array':
      return Array(random.pickItem([0, 1, 2, (schema.maxItems ?? 0) + 1])).fill(
        generateOddValue(random, schema.items),
      );
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, field]) => [
          name,
          generateOddValue(random, field),
        ]),
      );
    default:
      return random.pickItem(ODD_STRINGS);
  }
}

function describeTarget(endpoint) {
  const fields = ['params', 'query', 'body'].flatMap((part) =>
    Object.entries(convertToJsonSchema(endpoint[part]).properties ?? {}).map(([name, schema]) => ({
      part,
      name,
      schema,
    })),
  );
  return {
    endpoint,
    fields,
    sampleCall: buildSampleCall(endpoint, fixture.ids, TEST_START_TIME.slice(0, 10)),
  };
}

function generateMalformedCall(random, { endpoint, fields, sampleCall }) {
  const call = structuredClone(sampleCall);
  for (let mutationCount = random.pickInteger(1, 2); mutationCount > 0; mutationCount -= 1) {
    const { part, name, schema } = random.pickItem(fields);
    const value = generateOddValue(random, schema);
    // A URL cannot carry an unpaired surrogate.
    call[part][name] = part === 'body' ? value : String(value).toWellFormed();
  }
  const { parent, child, relative } = fixture;
  const callersByAccess = { session: [relative, parent], member: [child, parent] };
  return { endpoint, call, caller: random.pickItem(callersByAccess[endpoint.access] ?? [parent]) };
}

test(
  `${REQUEST_COUNT} malformed requests made from the schemas cause no server error`,
  { timeout: 600_000 },
  async () => {
    const random = createSeededRandom(8);
    // A route is listed once per field, so that routes with more fields get more requests.
    const targets = ENDPOINTS.map(describeTarget).flatMap((target) => target.fields.map(() => target));
    const requests = Array.from({ length: REQUEST_COUNT }, () =>
      generateMalformedCall(random, random.pickItem(targets)),
    );
    const failuresByRoute = {};
    await pMap(
      requests,
      async ({ endpoint, call, caller }) => {
        const { status, body } = await sendCall(caller, endpoint, call);
        if (status >= 500 || (status >= 400 && !(body.code && body.message)))
          failuresByRoute[getRouteName(endpoint)] = JSON.stringify(call).slice(0, 400);
      },
      { concurrency: 4 },
    );
    expect(failuresByRoute).toEqual({});
  },
);

test.each([
  ['application/json', '{"title":'],
  ['application/json', '[]'],
  ['application/json', 'null'],
  ['application/json', '{"__proto__":{}}'],
  ['application/json', `${'['.repeat(30_000)}${']'.repeat(30_000)}`],
  ['text/plain', 'text'],
  ['application/xml', '<a/>'],
  ['multipart/form-data', '--'],
])('a %s body that is not the expected object causes no server error (%#)', async (contentType, body) => {
  const failedRoutes = [];
  for (const endpoint of ENDPOINTS.filter(({ method }) => method !== 'GET')) {
    const { params } = buildSampleCall(endpoint, fixture.ids);
    const headers = {
      authorization: `Bearer ${fixture.parent.token}`,
      'content-type': contentType,
      'idempotency-key': 'key',
    };
    const response = await fetch(server.url + buildPath(endpoint.path, params), {
      method: endpoint.method,
      headers,
      body,
    });
    await response.arrayBuffer();
    if (response.status >= 500) failedRoutes.push(getRouteName(endpoint));
  }
  expect(failedRoutes).toEqual([]);
});
