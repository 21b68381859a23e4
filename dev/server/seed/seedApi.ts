import { authEndpoints } from '@kaurimi/core/api/auth';
import {
  buildPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@kaurimi/core/api/endpoint';
import { createServer } from '@kaurimi/server/createServer';
import { createRuntime } from '@kaurimi/server/runtime';
import { createProductionServices } from '@kaurimi/server/services/productionServices';
import type { Settings } from '@kaurimi/server/settings';

import { AdjustableClock } from '../standIns';

export type CallEndpoint = <E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
) => Promise<EndpointResponse<E>>;

/** An in-process server with an adjustable clock, so that demo history goes through the real rules. */
export async function createSeedApi(settings: Settings) {
  const clock = new AdjustableClock();
  let lastMailText = '';
  const mail = { send: async ({ text }: { text: string }) => void (lastMailText = text) };
  const runtime = createRuntime(settings, { ...createProductionServices(settings), clock, mail });
  const server = await createServer(runtime);

  function createCaller(token = ''): CallEndpoint {
    return async ({ method, path }, input) => {
      const { params, query, body } = input as Partial<
        Record<'params' | 'query' | 'body', Record<string, string>>
      >;
      const response = await server.inject({
        method,
        url: buildPath(path, params),
        query,
        body,
        headers: { authorization: `Bearer ${token}` },
      });
      if (response.statusCode >= 400)
        throw new Error(`${method} ${path} replied ${response.statusCode}: ${response.body}`);
      return response.body ? JSON.parse(response.body) : undefined;
    };
  }

  const callPublic = createCaller();
  return {
    clock,
    runtime,
    async signIn(email: string): Promise<CallEndpoint> {
      await callPublic(authEndpoints.sendCode, { body: { email } });
      const code = /\d{6}/.exec(lastMailText)?.[0] ?? '';
      return createCaller((await callPublic(authEndpoints.verifyCode, { body: { email, code } })).token);
    },
    async joinFamily(inviteCode: string | null): Promise<CallEndpoint> {
      return createCaller(
        (await callPublic(authEndpoints.join, { body: { inviteCode: inviteCode ?? '' } })).token,
      );
    },
    async close(): Promise<void> {
      await server.close();
      await runtime.close();
    },
  };
}

export type SeedApi = Awaited<ReturnType<typeof createSeedApi>>;
