export type SendPart<Part> = (part: Part | { type: 'reset' }) => void;

/** Keeps the client's parts equal to the ones last shown, sending each once. */
export class PartStream<Part> {
  readonly #send: SendPart<Part>;
  #sent = new Set<string>();

  constructor(send: SendPart<Part>) {
    this.#send = send;
  }

  show(parts: readonly Part[]): void {
    const current = new Map(parts.map((part) => [JSON.stringify(part), part]));
    if ([...this.#sent].some((key) => !current.has(key))) {
      this.#send({ type: 'reset' });
      this.#sent.clear();
    }
    for (const [key, part] of current) if (!this.#sent.has(key)) this.#send(part);
    this.#sent = new Set(current.keys());
  }
}
