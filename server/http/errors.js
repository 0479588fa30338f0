import { errorsByField, Refusal, REFUSAL_STATUS } from '#rules';
import { describeFault, isDatabaseAway, isDiskFull } from '../core/faults.js';

const MEGABYTE = 1024 * 1024;
const LOGGED_REFUSALS = ['bad_credentials', 'too_many'];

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

function answerTo(fault) {
  const answer = (status, code, message) => ({ status, body: { code, message } });
  if (isDiskFull(fault))
    return answer(
      507,
      'disk_full',
      "The server's disk is full, so this was not saved. Tell whoever runs it.",
    );
  if (isDatabaseAway(fault))
    return answer(503, 'unavailable', 'The server cannot reach its database. Try again in a moment.');
  return answer(500, 'server_error', 'The server could not do this, and changed nothing. Try again.');
}

export function answerError(error, request, reply) {
  const refusal = asRefusal(error, request);
  // The route's pattern, because an address can hold a token or what someone searched for.
  const origin = () => ({ route: request.routeOptions.url, client: request.ip });
  reply.type('application/json; charset=utf-8');
  if (refusal) {
    if (LOGGED_REFUSALS.includes(refusal.code)) request.log.warn(origin(), refusal.code);
    return reply.code(REFUSAL_STATUS[refusal.code]).send(refusal.toJSON());
  }

  request.log.error(origin(), describeFault(error));
  const { status, body } = answerTo(error);
  return reply.code(status).send(body);
}
