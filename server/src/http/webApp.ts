import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const WEB_APP_PREFIX = '/app';
// Expo puts a content hash in the name of every file under these directories.
const HASHED_ASSET_PATH = /^\/app\/(_expo|assets)\//;

/** Serves the exported web app. Paths that are not files are client-side routes and get index.html. */
export async function registerWebApp(server: FastifyInstance, webAppDirectory: string): Promise<void> {
  server.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect(`${WEB_APP_PREFIX}/`));
  await server.register(
    async (scope) => {
      await scope.register(helmet, {
        contentSecurityPolicy: {
          directives: {
            imgSrc: ["'self'", 'data:', 'blob:'],
            connectSrc: ["'self'", 'data:', 'blob:'],
            upgradeInsecureRequests: null,
          },
        },
      });
      await scope.register(fastifyStatic, {
        root: webAppDirectory,
        cacheControl: false,
        preCompressed: true,
      });
      scope.addHook('onSend', async (request, reply) => {
        const isImmutable = reply.statusCode < 400 && HASHED_ASSET_PATH.test(request.url);
        reply.header('cache-control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
      });
      scope.setNotFoundHandler((request, reply) =>
        HASHED_ASSET_PATH.test(request.url) ? reply.code(404).send() : reply.code(200).sendFile('index.html'),
      );
    },
    { prefix: WEB_APP_PREFIX },
  );
}
