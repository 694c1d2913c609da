import type { Settings } from '../settings.ts';
import type { ChatEndpoint } from './provider/chat.ts';
import type { Endpoint } from './provider/request.ts';

export function chatEndpoint(settings: Settings): ChatEndpoint {
  return {
    baseUrl: settings.AI_BASE_URL,
    apiKey: settings.AI_API_KEY,
    model: settings.AI_MODEL,
    extraBody: settings.AI_EXTRA_BODY,
    tokenLimitField: settings.AI_LIMIT_FIELD,
    jsonSchema: settings.AI_JSON_SCHEMA,
  };
}

export function imageEndpoint(settings: Settings): Endpoint | undefined {
  const { IMAGE_BASE_URL: baseUrl, IMAGE_MODEL: model } = settings;
  if (!baseUrl || !model) return undefined;
  return { baseUrl, model, apiKey: settings.IMAGE_API_KEY, extraBody: settings.IMAGE_EXTRA_BODY };
}
