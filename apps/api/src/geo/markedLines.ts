const NEWLINE = 0x0a;
const BAR = 0x7c;
const TILDE = 0x7e;

const openingAt = (bytes: Buffer, at: number): number =>
  ((bytes[at] ?? 0) << 16) | ((bytes[at + 1] ?? 0) << 8) | (bytes[at + 2] ?? 0);

/** Lines of text, searched by what follows a newline, `|` or `~`, with no object for each line. */
export class MarkedLines {
  readonly #bytes: Buffer;
  /** Where each mark stands, by itself and the two bytes after it. */
  readonly #marks = new Map<number, number[]>();

  constructor(bytes: Buffer) {
    this.#bytes = bytes;
    for (let at = 0; at < bytes.length; at++) {
      const byte = bytes[at];
      if (byte !== NEWLINE && byte !== BAR && byte !== TILDE) continue;
      const opening = openingAt(bytes, at);
      const others = this.#marks.get(opening);
      if (others) others.push(at);
      else this.#marks.set(opening, [at]);
    }
  }

  /** In their order. `text` is a mark and at least two bytes more. */
  *holding(text: string): Generator<string> {
    const [bytes, wanted] = [this.#bytes, Buffer.from(text)];
    let end = 0;
    for (const at of this.#marks.get(openingAt(wanted, 0)) ?? []) {
      let same = 0;
      while (same < wanted.length && bytes[at + same] === wanted[same]) same++;
      if (at < end || same < wanted.length) continue;
      end = bytes.indexOf(NEWLINE, at + 1);
      yield bytes.toString('utf8', bytes.lastIndexOf(NEWLINE, at) + 1, end);
    }
  }
}
