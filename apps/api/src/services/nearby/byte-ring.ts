const LENGTH_BYTES = 4;

/** UTF-8 with one character for each byte, which is copied in and out without being decoded. */
export type ByteString = string;

interface Segment {
  bytes: Buffer;
  keys: number[];
}

/**
 * Texts by number, in a fixed amount of memory where the newest overwrite the oldest. On the heap,
 * the evicted ones would pile up between collections.
 */
export class ByteRing {
  /** Counted in bytes from the start of the first segment. */
  private readonly positions = new Map<number, number>();
  private readonly segments: Segment[] = [];
  private current = 0;
  private used = 0;

  /** Each text must fit in a segment. */
  constructor(
    private readonly segmentCount: number,
    private readonly segmentBytes: number,
  ) {}

  get(key: number): ByteString | undefined {
    const position = this.positions.get(key);
    if (position === undefined) return undefined;
    const { bytes } = this.segments[Math.floor(position / this.segmentBytes)] as Segment;
    const start = (position % this.segmentBytes) + LENGTH_BYTES;
    return bytes.toString('latin1', start, start + bytes.readUInt32LE(start - LENGTH_BYTES));
  }

  /** Returns the text as `get` does. A key keeps its first text. */
  add(key: number, text: string): ByteString {
    const earlier = this.get(key);
    if (earlier !== undefined) return earlier;
    const length = Buffer.byteLength(text);
    if (this.used + LENGTH_BYTES + length > this.segmentBytes) this.emptyNextSegment();

    const segment = (this.segments[this.current] ??= {
      bytes: Buffer.alloc(this.segmentBytes),
      keys: [],
    });
    segment.bytes.writeUInt32LE(length, this.used);
    segment.bytes.write(text, this.used + LENGTH_BYTES);
    segment.keys.push(key);
    this.positions.set(key, this.current * this.segmentBytes + this.used);
    this.used += LENGTH_BYTES + length;
    return segment.bytes.toString('latin1', this.used - length, this.used);
  }

  private emptyNextSegment(): void {
    this.current = (this.current + 1) % this.segmentCount;
    this.used = 0;
    for (const key of this.segments[this.current]?.keys.splice(0) ?? []) this.positions.delete(key);
  }
}
