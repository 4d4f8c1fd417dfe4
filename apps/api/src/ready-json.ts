/** A reply that is sent as it stands. It skips the response schema, so it needs its own allow-list. */
export class ReadyJson<Value> {
  /** Ties it to its endpoint's response type. */
  declare readonly describes: Value;

  constructor(readonly bytes: Buffer) {}
}
