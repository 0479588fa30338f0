/** The plant's server understood the request and said no. */
export class ServerRefusal extends Error {
  constructor(status, { code, message, details }) {
    super(message);
    this.name = 'ServerRefusal';
    this.status = status;
    this.code = code;
    this.details = details ?? {};
  }
}

/** Nothing usable came back, so the request may or may not have been carried out. */
export class NoAnswer extends Error {
  constructor(message = 'This needs a connection to the plant’s server. Check the network and try again.') {
    super(message);
    this.name = 'NoAnswer';
    this.code = 'no_answer';
    this.details = {};
  }
}

/** The server was reached, and failed at this very request. */
export class ServerFault extends NoAnswer {
  constructor() {
    super('The plant’s server had a fault. Try again in a moment.');
  }
}

export const isNoAnswer = (error) => error instanceof NoAnswer;

/** Whether the same request could still succeed later, so a queued item must be kept. */
export const isWorthRetrying = (error) =>
  !(error instanceof ServerRefusal) || error.status === 401 || error.status === 429;
