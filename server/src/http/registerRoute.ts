import type { Endpoint } from '@kaurimi/core/api/endpoint';
import { refusalBodySchema } from '@kaurimi/core/api/refusals';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';

import { createContext } from '../context/transaction';
import type { Runtime } from '../runtime';
import { authenticateToken, parseBearerToken } from './authenticate';
import { executeRoute } from './executeRoute';
import type { Route } from './route';

// API replies are never documents, so helmet's document policies apply to the web app only.
const API_HEADERS = {
  'cache-control': 'no-store',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

function buildOpenApiSchema(endpoint: Endpoint): FastifySchema {
  return {
    summary: endpoint.summary,
    description: `Access: ${endpoint.access}`,
    security: endpoint.access === 'public' ? [] : [{ bearerToken: [] }],
    ...(endpoint.params && { params: endpoint.params }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    response: { '2xx': endpoint.response ?? z.unknown(), '4xx': refusalBodySchema },
  };
}

export function registerRoute(server: FastifyInstance, runtime: Runtime, route: Route): void {
  const { endpoint } = route;
  server.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: buildOpenApiSchema(endpoint),
    // executeRoute applies the zod schemas itself: input after authorization, output before the commit.
    validatorCompiler: () => () => true,
    serializerCompiler: () => JSON.stringify,
    // Runs before the body is read, so an anonymous caller cannot make the server buffer one.
    async onRequest(request, reply) {
      // The app reads the Date header to correct a wrong device clock.
      reply.headers(API_HEADERS).header('date', runtime.services.clock.now().toUTCString());
      if (endpoint.access === 'public') return;
      request.session = await authenticateToken(
        createContext(runtime),
        parseBearerToken(request.headers.authorization),
        { loadsFamily: route.mode !== 'write' },
      );
    },
    handler: (request, reply) => executeRoute(route, { request, reply, runtime }),
  });
}
