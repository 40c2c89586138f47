/** A reply of the model that cannot be used. `code` names the cause for the log. */
export class InvalidReplyError extends Error {
  constructor(code) {
    super(`The model's reply is invalid with code "${code}".`);
    this.code = code;
  }
}
