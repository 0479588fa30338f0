import { errorsByField, Refusal, REFUSAL_STATUS } from '#rules';

const MEGABYTE = 1024 * 1024;

/** Validates a part of a request with its zod schema, and refuses it with a sentence for each field. */
export const validatorCompiler =
  ({ schema }) =>
  (input) => {
    const { data, error } = schema.safeParse(input ?? {});
    if (!error) return { value: data };
    const fields = errorsByField(error.issues);
    return { error: new Refusal('malformed', Object.values(fields).join(' '), { fields }) };
  };

function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) {
    return new Refusal(
      'too_large',
      `The request is larger than the limit of ${request.routeOptions.bodyLimit / MEGABYTE} MB.`,
    );
  }
  return error.statusCode >= 400 && error.statusCode < 500
    ? new Refusal(
        'malformed',
        'The request could not be read. Check its address, and that its body is valid JSON.',
      )
    : null;
}

export function answerError(error, request, reply) {
  const refusal = asRefusal(error, request);
  reply.type('application/json; charset=utf-8');
  if (refusal) return reply.code(REFUSAL_STATUS[refusal.code]).send(refusal.toJSON());

  // A database error quotes its statement, values included, so only its kind and its trail are logged.
  const trail = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  request.log.error(
    { route: request.routeOptions.url, code: error.code ?? error.name, trail },
    error.code ? 'Request failed' : error.message,
  );
  return reply
    .code(500)
    .send({ code: 'server_error', message: 'The server could not do this, and changed nothing. Try again.' });
}
