import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { errorSchema } from '@reply-coach/core/schemas';
import { ApiError } from '../apiError.ts';
import type { Dependencies } from '../dependencies.ts';
import { authenticate } from '../features/auth/sessions.ts';
import { acceptJsonBodies, MAX_BODY_BYTES } from './bodies.ts';
import { sendError } from './errors.ts';
import type { Api, FeatureRoutes } from './feature.ts';
import { FEATURES } from './features.ts';
import { loggerOptions, type LogStream } from './logging.ts';
import { securityHeaders } from './securityHeaders.ts';
import { serveWebApp } from './webApp.ts';

export interface ServerOptions {
  /** Routes that only this way of running has. */
  extraFeatures?: FeatureRoutes[];
  logStream?: LogStream;
}

export async function buildServer(
  dependencies: Dependencies,
  { extraFeatures = [], logStream }: ServerOptions = {},
): Promise<FastifyInstance> {
  const { settings } = dependencies;
  const server = fastify({
    logger: loggerOptions(settings, logStream),
    trustProxy: settings.TRUST_PROXY,
    bodyLimit: MAX_BODY_BYTES,
    // The time to receive a request, not to answer it.
    requestTimeout: 120_000,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route has this method and path. /openapi.json lists them.');
  });
  acceptJsonBodies(server);
  dropConnectionsAsTheyFinish(server);

  await server.register(helmet, securityHeaders(settings));
  await publishOpenApi(server);
  await server.register(async (api: Api) => {
    guardRoutes(api, dependencies);
    for (const addRoutes of [...FEATURES, ...extraFeatures]) addRoutes(api, dependencies);
  });
  if (settings.WEB_DIR) await serveWebApp(server, settings.WEB_DIR);
  return server;
}

/** A connection that is busy when closing begins would otherwise be kept alive, and hold up the exit. */
function dropConnectionsAsTheyFinish(server: FastifyInstance): void {
  server.addHook('preClose', async () => {
    const timer = setInterval(() => server.server.closeIdleConnections(), 50).unref();
    server.server.once('close', () => clearInterval(timer));
  });
}

async function publishOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'AI Dating Reply Coach', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: jsonSchemaTransform,
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}

function guardRoutes(api: Api, dependencies: Dependencies): void {
  api.decorateRequest('userId', '');
  api.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, response: { default: errorSchema, ...(route.schema?.response ?? {}) } };
  });
  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const isPublic = request.routeOptions.schema?.security?.length === 0;
    if (!isPublic) request.userId = await authenticate(dependencies, request.headers.authorization);
  });
}
