import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Page } from '@reply-coach/core';
import { idSchema, pageOf } from '@reply-coach/core/schemas';
import type { Dependencies } from '../dependencies.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in user. Empty on public routes. */
    userId: string;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Adds a feature's routes. Each needs a bearer token unless its schema spreads `PUBLIC`. */
export type FeatureRoutes = (api: Api, dependencies: Dependencies) => void;

export const PUBLIC = { security: [] };

export const idParams = z.object({ id: idSchema });
export const NO_CONTENT = { 204: z.undefined().describe('Done') };

const pageQuery = z.object({ cursor: z.string().optional().describe("An earlier page's `nextCursor`") });

/** Spread into the schema of every paged list. */
export function listSchema<Item>(item: z.ZodType<Item>): {
  querystring: typeof pageQuery;
  response: { 200: z.ZodType<Page<Item>> };
} {
  return { querystring: pageQuery, response: { 200: pageOf(item) } };
}
