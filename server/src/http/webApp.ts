import { extname, resolve } from 'node:path';
import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../apiError.ts';

/** Expo puts a hash of the content in these names, so they never change. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]+$/;

/** Serves the web export under /app, where it cannot collide with the API's routes. */
export async function serveWebApp(server: FastifyInstance, folder: string): Promise<void> {
  server.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));

  await server.register(
    async (app) => {
      await app.register(files, {
        root: resolve(folder),
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, path) {
          response.setHeader('vary', 'accept-encoding');
          response.setHeader(
            'cache-control',
            HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
          );
        },
      });

      // The app's own screens have paths too. A missing file stays a 404.
      app.setNotFoundHandler((request, reply) => {
        const [path = ''] = request.url.split('?');
        if (!['GET', 'HEAD'].includes(request.method) || extname(path)) throw notFound();
        return reply.code(200).sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
