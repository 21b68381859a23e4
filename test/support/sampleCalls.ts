import { randomUUID } from 'node:crypto';

import { buildPath } from '@kaurimi/core/api/endpoint';
import { features } from '@kaurimi/server/features/index';
import { z } from 'zod';

export const ENDPOINTS = features.flatMap(({ routes }) => routes.map(({ endpoint }) => endpoint));

/** The first matching pattern names the record that `:id` refers to. */
const RECORDS_BY_PATH = [
  [/\/(undo|receipt)$/, 'approvedRequest'],
  [/members\/:id/, 'member'],
  [/^\/requests/, 'request'],
  [/^\/tasks/, 'task'],
  [/^\/task-pauses/, 'pause'],
  [/(photos|avatars)\/:id/, 'photo'],
  [/^\/goals/, 'goal'],
  [/^\/market/, 'item'],
  [/^\/bills/, 'bill'],
  [/^\/challenges/, 'challenge'],
  [/links\/:id/, 'link'],
];

function buildSampleValues(ids, today) {
  return {
    memberId: ids.member,
    memberIds: [ids.member],
    recipientId: ids.sibling,
    goalId: ids.goal,
    goalIds: [ids.goal],
    ids: [ids.request],
    payers: [{ memberId: ids.member }],
    tasks: [{ title: 'Sample', reward: 5 }],
    role: 'child',
    name: 'Sample',
    parentName: 'Sample',
    relativeName: 'Sample',
    title: 'Sample',
    note: 'Sample',
    pushToken: 'sample',
    email: 'sample@example.com',
    code: '000000',
    inviteCode: 'AAAAAAAA',
    pin: '9999',
    currencyCode: 'EUR',
    timeZone: 'Europe/Paris',
    startDate: today,
    endDate: today,
    periodStart: today,
  };
}

export function getRouteName({ method, path }) {
  return `${method} ${path}`;
}

export function convertToJsonSchema(schema) {
  return schema ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }) : {};
}

/** Fills the required fields, and also `memberId`, so that the call is aimed at the sample member. */
function buildSampleFields(schema, sampleValues) {
  const { properties = {}, required = [] } = convertToJsonSchema(schema);
  const names = Object.keys(properties).filter((name) => required.includes(name) || name === 'memberId');
  const valuesByType = { boolean: true, integer: 20, number: 20, string: '1', array: [] };
  return Object.fromEntries(
    names.map((name) => [
      name,
      sampleValues[name] ?? properties[name].enum?.[0] ?? valuesByType[properties[name].type],
    ]),
  );
}

/** Builds a well-formed call to `endpoint` on the records that `ids` names. */
export function buildSampleCall(endpoint, ids, today) {
  const sampleValues = buildSampleValues(ids, today);
  if (endpoint.path === '/relative/links') sampleValues.code = sampleValues.inviteCode;
  const recordName = RECORDS_BY_PATH.find(([pattern]) => pattern.test(endpoint.path))?.[1];
  return {
    params: { id: ids[recordName], sessionId: ids.session },
    query: buildSampleFields(endpoint.query, sampleValues),
    body: endpoint.body && buildSampleFields(endpoint.body, sampleValues),
  };
}

export function sendCall(client, endpoint, { params, query, body }) {
  const url = `${buildPath(endpoint.path, params)}?${new URLSearchParams(query)}`;
  return client.request(endpoint.method, url, body, { 'idempotency-key': randomUUID() });
}

/**
 * Makes every write sent by `sendCall` roll back at its last statement, so that one fixture serves all calls.
 * A write that would have committed replies 429 `family_busy`, because the trigger raises a lock timeout.
 */
export function rollBackAllWrites(database) {
  return database.query(`
    create function abort_write() returns trigger language plpgsql as $$ begin raise lock_not_available; end $$;
    create trigger abort_write before insert on idempotency_records for each row
      -- A batch that approved nothing changed nothing, and its reply holds the refusals.
      when (position('"approved":[]' in new.response) = 0) execute function abort_write()`);
}
