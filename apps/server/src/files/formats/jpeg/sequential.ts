import { Unreadable } from './bits.ts';
import { COEFFICIENTS, present, readFrame, type Frame } from './frame.ts';
import { blockAt, ScanReader, type Band } from './scanReader.ts';
import { isMetadata, markerOf, markers } from './segments.ts';

// The copy is read once and thrown away, so all its codes have one length. A code is its symbol's place in the list.
const CODE_BITS = 8;
const LARGEST_SIZE = 14;
const SIZES = Array.from({ length: LARGEST_SIZE + 1 }, (_, size) => size);
const DETAIL_SYMBOLS = Array.from({ length: 16 }, (_, zeros) => SIZES.map((size) => (zeros << 4) | size)).flat();
/** Three bytes for each coefficient, and twice that if every byte needs escaping. */
const MOST_BYTES_A_BLOCK = 6 * COEFFICIENTS;

const segment = (marker: number, body: number[]) =>
  Buffer.from([0xff, marker, (body.length + 2) >> 8, body.length + 2, ...body]);

function codeTable(slot: number, symbols: number[]): Buffer {
  const counts = Array.from({ length: 16 }, (_, shorter) => (shorter + 1 === CODE_BITS ? symbols.length : 0));
  return segment(markers.huffman, [slot, ...counts, ...symbols]);
}

function headerOf(segments: Buffer[], { components }: Frame): Buffer {
  const size = Buffer.from(present(segments.find((each) => markerOf(each) <= markers.progressive)));
  size.writeUInt8(markers.extended, 1);
  const channels = components.flatMap(({ id }) => [id, 0]);
  return Buffer.concat([
    Buffer.from([0xff, markers.start]),
    ...segments.filter((each) => isMetadata(each) || markerOf(each) === markers.quantisation),
    size,
    codeTable(0x00, SIZES),
    codeTable(0x10, DETAIL_SYMBOLS),
    segment(markers.scan, [components.length, ...channels, 0, COEFFICIENTS - 1, 0]),
  ]);
}

class BlockWriter {
  private readonly bytes: Buffer;
  private length = 0;
  private held = 0;
  private heldBits = 0;

  constructor(mostBlocks: number) {
    this.bytes = Buffer.allocUnsafe(mostBlocks * MOST_BYTES_A_BLOCK);
  }

  /** `level` is the first coefficient of the channel's previous block. */
  write(values: Int16Array, block: number, level: number): void {
    this.putValue(0, (values[block] ?? 0) - level);
    let zeros = 0;
    for (let at = block + 1; at < block + COEFFICIENTS; at++) {
      const value = values[at] ?? 0;
      if (value === 0) zeros++;
      else {
        for (; zeros > 15; zeros -= 16) this.putValue(15, 0);
        this.putValue(zeros, value);
        zeros = 0;
      }
    }
    if (zeros > 0) this.putValue(0, 0);
  }

  fillLastByte(): void {
    this.put(0x7f, 7);
  }

  /** The whole bytes so far. They are overwritten by the next block. */
  take(): Buffer {
    const written = this.bytes.subarray(0, this.length);
    this.length = 0;
    return written;
  }

  private putValue(zeros: number, value: number): void {
    const size = 32 - Math.clz32(Math.abs(value));
    if (size > LARGEST_SIZE) throw new Unreadable();
    const digits = (value < 0 ? value - 1 : value) & ((1 << size) - 1);
    this.put(((zeros * SIZES.length + size) << size) | digits, CODE_BITS + size);
  }

  private put(bits: number, count: number): void {
    this.held = (this.held << count) | bits;
    for (this.heldBits += count; this.heldBits >= 8; this.heldBits -= 8) {
      const byte = (this.held >>> (this.heldBits - 8)) & 0xff;
      this.bytes[this.length++] = byte;
      if (byte === 0xff) this.bytes[this.length++] = 0;
    }
  }
}

/**
 * Rewrites a JPEG of several scans as one of a single scan, with the same pixels and metadata. A decoder holds every
 * coefficient of the first kind at once, up to 1.2 GB at 200 megapixels, and streams the second. Here all scans
 * advance side by side, so one row of units is all that is held. `write` must be done with its bytes when it returns.
 */
export function writeSequential(segments: Buffer[], write: (bytes: Buffer) => void): void {
  const frame = readFrame(segments);
  const { components, unit } = frame;
  const band: Band = new Map(components.map((each) => [each, new Int16Array(blockAt(frame, each, 0, each.down))]));
  const readers = frame.scans.map((scan) => new ScanReader(frame, scan, band));
  const channels = [...band].map(([component, values]) => ({ component, values, level: 0 }));
  const writer = new BlockWriter(channels.reduce((sum, { values }) => sum + values.length / COEFFICIENTS, 0));

  function writeRow() {
    for (let column = 0; column < unit.columns; column++)
      for (const channel of channels) {
        const { component, values } = channel;
        for (let row = 0; row < component.down; row++)
          for (let step = 0; step < component.across; step++) {
            const block = blockAt(frame, component, column * component.across + step, row);
            writer.write(values, block, channel.level);
            channel.level = values[block] ?? 0;
          }
      }
    write(writer.take());
  }

  write(headerOf(segments, frame));
  for (let row = 0; row < unit.rows; row++) {
    for (const { values } of channels) values.fill(0);
    for (const reader of readers) reader.readRow(row);
    writeRow();
  }
  for (const reader of readers) reader.finish();
  writer.fillLastByte();
  write(Buffer.concat([writer.take(), Buffer.from([0xff, markers.end])]));
}
