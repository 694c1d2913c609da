import type { ApiClient } from './client.ts';

/** The smallest value that a JSON schema accepts, with `text` for every free string. */
function exampleOf(schema: any, text: string): unknown {
  if (schema.anyOf) return exampleOf(schema.anyOf[0], text);
  if (schema.enum || 'const' in schema) return schema.const ?? schema.enum[0];
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map((name: string) => [name, exampleOf(schema.properties[name], text)]),
      );
    case 'array':
      return [exampleOf(schema.items, text)];
    case 'string':
      return text;
    default:
      return schema.minimum ?? 0;
  }
}

/** Every operation in the server's OpenAPI document, so that a new route is tested from its first day. */
export async function listOperations(client: ApiClient) {
  const { paths } = (await client.get('/openapi.json')).body;
  return Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.entries<any>(methods).map(([method, { security, requestBody, parameters = [] }]) => {
      const schema = requestBody?.content['application/json']?.schema;
      return {
        name: `${method.toUpperCase()} ${path}`,
        method: method.toUpperCase(),
        isPublic: security?.length === 0,
        takesId: path.includes('{'),
        takesJson: Boolean(schema),
        callsModel: parameters.some(({ name }: any) => name === 'idempotency-key'),
        pathTo: (id: string) => path.replace(/\{.+?\}/g, id),
        bodyWith: (text: string) => schema && exampleOf(schema, text),
      };
    }),
  );
}
