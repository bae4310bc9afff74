/** An error whose whole text is one of our own codes, and so is safe to log. */
export class CodedError<Code extends string = string> extends Error {
  constructor(
    name: string,
    readonly code: Code,
  ) {
    super(code);
    this.name = name;
  }
}
