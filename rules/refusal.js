/** Every way in which the system says no, and the HTTP status that carries it. */
export const REFUSAL_STATUS = {
  malformed: 400,

  not_signed_in: 401,
  bad_credentials: 401,

  forbidden: 403,

  not_found: 404,

  permit_changed: 409,
  locked: 409,
  id_reused: 409,
  wrong_state: 409,
  already_signed: 409,

  stale: 412,

  too_large: 413,

  archived: 422,
  bad_clock: 422,
  bad_duration: 422,
  bad_proof: 422,
  bad_reference: 422,
  condition_holds: 422,
  conflict: 422,
  device_untrusted: 422,
  duplicate: 422,
  company_fixed: 422,
  empty_signature: 422,
  gas_test: 422,
  in_use: 422,
  incomplete: 422,
  lapsed: 422,
  last_administrator: 422,
  last_supervisor: 422,
  no_position: 422,
  no_signer: 422,
  not_accepted: 422,
  not_eligible: 422,
  not_listed: 422,
  not_workable: 422,
  outside_hours: 422,
  people_present: 422,
  same_signer: 422,
  too_early: 422,
  too_far: 422,
  unreadable_file: 422,
  work_started: 422,

  too_many: 429,
};

export class Refusal extends Error {
  constructor(code, message, details) {
    // A refusal is an answer, not a fault, and recording a stack trace would cost more than the rule itself.
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    super(message);
    Error.stackTraceLimit = stackTraceLimit;
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
  }

  /** A refusal that a form shows beside one of its fields. */
  static ofField(code, field, message) {
    return new Refusal(code, message, { fields: { [field]: message } });
  }

  toJSON() {
    return { code: this.code, message: this.message, details: this.details };
  }
}

/** Runs checks in order and returns the first refusal, or null if all pass. */
export function firstRefusal(checks, context) {
  for (const check of checks) {
    const refusal = check(context);
    if (refusal) return refusal;
  }
  return null;
}

export function enforce(refusal) {
  if (refusal) throw refusal;
}
