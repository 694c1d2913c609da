import type {
  AnalyseRequest,
  Analysis,
  AnalysisPart,
  GenerateRequest,
  Generation,
  GenerationPart,
  Outcome,
} from '@reply-coach/core';
import { postStreamed, type StreamOptions } from './stream';

export const replyService = {
  generate: (
    request: GenerateRequest,
    options: StreamOptions<GenerationPart>,
  ): Promise<Outcome<Generation>> => postStreamed('/generate', request, options),
  analyse: (request: AnalyseRequest, options: StreamOptions<AnalysisPart>): Promise<Outcome<Analysis>> =>
    postStreamed('/analyse', request, options),
};
