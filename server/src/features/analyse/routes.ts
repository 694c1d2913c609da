import { analyseRequestSchema, analysisSchema } from '@reply-coach/core/schemas';
import type { FeatureRoutes } from '../../http/feature.ts';
import { actionRunner, actionSchema } from '../pipeline/index.ts';
import { analyseAction } from './action.ts';

export const analyseRoutes: FeatureRoutes = (api, dependencies) => {
  const run = actionRunner(api, dependencies);

  api.post(
    '/analyse',
    {
      schema: {
        summary: 'Read a whole conversation and say what to do next',
        description:
          'With `Accept: application/x-ndjson`, the verdict and each point arrive as they are ready.',
        body: analyseRequestSchema,
        ...actionSchema(analysisSchema),
      },
    },
    (request, reply) => run(request, reply, analyseAction(request.userId, request.body)),
  );
};
