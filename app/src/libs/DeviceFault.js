/** The device could not, or would not, do its part. The message says what the person can do about it. */
export default class DeviceFault extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'DeviceFault';
    this.code = code;
    this.details = {};
  }
}
