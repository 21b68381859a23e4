import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { MAX_PHOTO_BYTES } from '@kaurimi/core/api/photos';
import { RefusalError, refusals } from '@kaurimi/core/api/refusals';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import { features } from './features/index';
import { handleError } from './http/errors';
import { registerRoute } from './http/registerRoute';
import { registerRequestRateLimit } from './http/requestRateLimit';
import { registerLiveUpdates } from './live/liveUpdates';
import type { Runtime } from './runtime';
import { loadTlsCredentials } from './security/transportSecurity';

const MAX_JSON_BODY_BYTES = 128 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 60_000;

function registerJsonParser(server: FastifyInstance): void {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.decorateRequest('bodyText', '');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, bodyText, done) => {
      request.bodyText = bodyText;
      // Many clients send this content type with no body on calls whose fields are all optional.
      return bodyText === '' ? done(null, undefined) : parseJson(request, bodyText, done);
    },
  );
}

/** Builds the HTTP API. The caller starts listening, and closes `runtime` after closing the server. */
export async function createServer(runtime: Runtime): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: runtime.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    frameworkErrors: handleError,
    https: loadTlsCredentials(runtime.settings),
    trustProxy: runtime.settings.TLS_PROXY_ADDRESSES,
  });
  server.decorateRequest('session', null);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request, reply) =>
    handleError(new RefusalError(refusals.notFound), request, reply),
  );
  registerJsonParser(server);

  await registerRequestRateLimit(server, runtime.settings.REQUESTS_PER_MINUTE);
  await server.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5 } });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Kaurimi API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await registerLiveUpdates(server, runtime);
  for (const route of features.flatMap((feature) => feature.routes)) registerRoute(server, runtime, route);
  return server;
}
