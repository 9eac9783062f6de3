import { markers } from './segments.ts';

/** The data breaks the format, or uses a part of it that is not read here. */
export class Unreadable extends Error {}

/** For each 16 bits, the length of the code that they start with, times 256, plus its symbol. 0 where no code fits. */
export type Codes = Uint16Array;

/** `counts` says how many of the `symbols` have each length. */
export function codesOf(counts: Uint8Array, symbols: Uint8Array): Codes {
  const codes = new Uint16Array(1 << 16);
  let [from, taken] = [0, 0];
  counts.forEach((count, shorter) => {
    for (const symbol of symbols.subarray(taken, (taken += count)))
      codes.fill(((shorter + 1) << 8) | symbol, from, (from += 0x8000 >> shorter));
  });
  // No code may be all ones.
  if (from >= codes.length || taken !== symbols.length) throw new Unreadable();
  return codes;
}

/** More than one block can hold, so that running past the end shows in `position` and needs no test for each bit. */
const SLACK_BYTES = 512;

/** Reads the data of one scan. */
export class Bits {
  readonly view: DataView;
  position = 0;
  /** Where each restart interval ends, in bits. */
  private readonly ends: number[] = [];
  private interval = 0;

  constructor(data: Buffer) {
    const plain = Buffer.allocUnsafe(data.length + SLACK_BYTES);
    let [from, length] = [0, 0];
    for (let at = data.indexOf(0xff); at >= 0; at = data.indexOf(0xff, from)) {
      const next = data[at + 1];
      length += data.copy(plain, length, from, next === 0 ? at + 1 : at);
      from = next === 0xff ? at + 1 : at + 2;
      if (next === markers.firstRestart + (this.ends.length % 8)) this.ends.push(length * 8);
      else if (next && next !== 0xff) throw new Unreadable();
    }
    if (from < data.length) length += data.copy(plain, length, from);
    this.ends.push(length * 8);
    this.view = new DataView(plain.fill(0, length).buffer, plain.byteOffset, plain.length);
  }

  /** Up to 16 bits as a number. */
  take(count: number): number {
    const next = (this.view.getUint32(this.position >>> 3) << (this.position & 7)) >>> 16;
    this.position += count;
    return next >>> (16 - count);
  }

  /** A coefficient, or a difference, of this size. */
  signed(size: number): number {
    const value = this.take(size);
    return value < (1 << size) >> 1 ? value - (1 << size) + 1 : value;
  }

  symbol(codes: Codes): number {
    const code = codes[(this.view.getUint32(this.position >>> 3) << (this.position & 7)) >>> 16] ?? 0;
    if (code === 0) throw new Unreadable();
    this.position += code >> 8;
    return code & 0xff;
  }

  /** Moves to the next restart interval. Answers how many whole bytes of this one were not needed. */
  endInterval(): number {
    const end = this.ends[this.interval++] ?? -1;
    if (this.position > end) throw new Unreadable();
    const spare = (end - this.position) >> 3;
    this.position = end;
    return spare;
  }

  get isFinished(): boolean {
    return this.interval === this.ends.length;
  }
}

/** Undefined in place of the errors that bad data causes. A read past the end of a buffer is a RangeError. */
export function unlessUnreadable<Result>(read: () => Result): Result | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof Unreadable || error instanceof RangeError) return undefined;
    throw error;
  }
}
