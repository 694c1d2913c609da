import { generateRequestSchema, generationSchema } from '@reply-coach/core/schemas';
import type { FeatureRoutes } from '../../http/feature.ts';
import { actionRunner, actionSchema } from '../pipeline/index.ts';
import { generateAction } from './action.ts';

export const generateRoutes: FeatureRoutes = (api, dependencies) => {
  const run = actionRunner(api, dependencies);

  api.post(
    '/generate',
    {
      schema: {
        summary: "Write four ranked replies to a match's message",
        description:
          'With `Accept: application/x-ndjson`, the stance and each reply arrive as they are ready.',
        body: generateRequestSchema,
        ...actionSchema(generationSchema),
      },
    },
    (request, reply) => run(request, reply, generateAction(request.userId, request.body)),
  );
};
