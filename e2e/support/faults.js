/** Collects what must never happen in a browser: console errors and warnings, page errors, other hosts. */
export class FaultWatch {
  #faults = [];
  #expectedFailures = [];

  constructor(context, origin) {
    context.on('console', (message) => {
      if (['error', 'warning'].includes(message.type()) && !this.#isExpected(message))
        this.#faults.push(`Console ${message.type()}: ${message.text()} (${message.location().url})`);
    });
    context.on('weberror', (webError) => this.#faults.push(`Page error: ${webError.error().stack}`));
    context.on('request', (request) => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== origin) this.#faults.push(`Another host: ${url}`);
    });
  }

  /** Chromium itself logs every request that fails, so a story names the failures that it sets out to cause. */
  expectFailure(cause, path = '') {
    this.#expectedFailures.push({ cause, path });
  }

  #isExpected(message) {
    const [, why] = /^Failed to load resource: (.*)/.exec(message.text()) ?? [];
    const { url } = message.location();
    return this.#expectedFailures.some(({ cause, path }) => why?.includes(cause) && url.endsWith(path));
  }

  get faults() {
    return [...this.#faults];
  }
}
