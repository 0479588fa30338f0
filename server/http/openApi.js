import swagger from '@fastify/swagger';
import { z } from 'zod';
import { REFUSAL_STATUS } from '#rules';
import { VERSION } from '../version.js';

const refusalSchema = {
  description: 'A refusal. Its message is a sentence fit to show.',
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string', enum: Object.keys(REFUSAL_STATUS) },
    message: { type: 'string' },
    details: { type: 'object' },
  },
};

const header = (name, description) => ({ [name]: { type: 'string', description } });
const KEY_HEADER = header(
  'Idempotency-Key',
  'The same key and request get the first successful answer again.',
);
const TAG_HEADER = header('If-Match', "The record's ETag as it was read. An old one is refused as stale.");

const jsonSchemaOf = (schema) =>
  z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0', unrepresentable: 'any' });

function transform({ schema, url, route }) {
  if (!schema?.summary) return { url, schema: { hide: true } };
  const { status, upload, takesKey, takesTag } = route.config;
  const headers = { ...(takesKey && KEY_HEADER), ...(takesTag && TAG_HEADER) };
  const parts = ['params', 'querystring', 'body'].filter((part) => schema[part]);
  return {
    url,
    schema: {
      ...schema,
      ...Object.fromEntries(parts.map((part) => [part, jsonSchemaOf(schema[part])])),
      ...(upload && { consumes: upload, body: { type: 'string', format: 'binary' } }),
      headers: { type: 'object', properties: headers },
      response: { [status]: { description: 'Done.', type: 'object' }, '4xx': refusalSchema },
    },
  };
}

export const describeApi = (app) =>
  app.register(swagger, {
    openapi: {
      info: { title: 'Industrial Work Permit', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform,
  });
