import { Bits, Unreadable, type Codes } from './bits.ts';
import { BLOCK_EDGE, COEFFICIENTS, present, type Component, type Frame, type Scan } from './frame.ts';

/** The coefficients of one row of units, for each channel. */
export type Band = Map<Component, Int16Array>;

/** Where a block of a band starts, by its place in blocks. */
export const blockAt = ({ unit }: Frame, { across }: Component, column: number, row: number) =>
  (row * unit.columns * across + column) * COEFFICIENTS;

type Channel = Scan['channels'][number] & { values: Int16Array; level: number };

/** Reads one scan into a band, a row at a time, and keeps its place between rows (ITU-T T.81, annexes F and G). */
export class ScanReader {
  private readonly frame: Frame;
  private readonly scan: Scan;
  private readonly bits: Bits;
  private readonly channels: Channel[];
  private unitsRead = 0;
  /** How many more blocks gain no new coefficient. */
  private emptyRun = 0;

  constructor(frame: Frame, scan: Scan, band: Band) {
    this.frame = frame;
    this.scan = frame.isProgressive ? scan : { ...scan, first: 0, last: COEFFICIENTS - 1, refines: false, shift: 0 };
    this.bits = new Bits(scan.data);
    this.channels = scan.channels.map((each) => ({ ...each, values: present(band.get(each.component)), level: 0 }));
    if (this.scan.first > this.scan.last || this.scan.last >= COEFFICIENTS) throw new Unreadable();
  }

  readRow(unitRow: number): void {
    const { frame, channels } = this;
    if (channels.length === 1) return this.readAlone(present(channels[0]), unitRow);
    for (let column = 0; column < frame.unit.columns; column++) {
      this.startUnit();
      for (const channel of channels) {
        const { across, down } = channel.component;
        for (let row = 0; row < down; row++)
          for (let step = 0; step < across; step++)
            this.readBlock(channel, blockAt(frame, channel.component, column * across + step, row));
      }
    }
  }

  /** Fails if the scan needed more data than it has. */
  finish(): void {
    this.bits.endInterval();
  }

  /** A scan of one channel goes block by block, and leaves out the blocks that only fill a unit. */
  private readAlone(channel: Channel, unitRow: number): void {
    const { width, height, unit } = this.frame;
    const { across, down } = channel.component;
    const columns = Math.ceil((width * across) / unit.across / BLOCK_EDGE);
    const rows = Math.min(down, Math.ceil((height * down) / unit.down / BLOCK_EDGE) - unitRow * down);
    for (let row = 0; row < rows; row++)
      for (let column = 0; column < columns; column++) {
        this.startUnit();
        this.readBlock(channel, blockAt(this.frame, channel.component, column, row));
      }
  }

  private startUnit(): void {
    const { restartEvery } = this.scan;
    if (restartEvery > 0 && this.unitsRead > 0 && this.unitsRead % restartEvery === 0) {
      this.bits.endInterval();
      this.emptyRun = 0;
      for (const channel of this.channels) channel.level = 0;
    }
    this.unitsRead++;
  }

  private readBlock(channel: Channel, block: number): void {
    const { bits, scan } = this;
    const { values } = channel;
    if (scan.first === 0) {
      if (scan.refines) values[block] = (values[block] ?? 0) | (bits.take(1) << scan.shift);
      else values[block] = (channel.level += bits.signed(bits.symbol(present(channel.dc)))) << scan.shift;
    }
    if (scan.last === 0) return;
    const from = block + Math.max(1, scan.first);
    if (scan.refines) this.refineDetail(present(channel.ac), values, from, block + scan.last);
    else this.readDetail(present(channel.ac), values, from, block + scan.last);
  }

  private readDetail(codes: Codes, values: Int16Array, from: number, last: number): void {
    const { bits } = this;
    for (let at = from; at <= last && this.emptyRun === 0; at++) {
      const symbol = bits.symbol(codes);
      const zeros = symbol >> 4;
      const size = symbol & 15;
      if (size === 0 && zeros < 15) this.emptyRun = (1 << zeros) + bits.take(zeros);
      else if ((at += zeros) > last) throw new Unreadable();
      else if (size > 0) values[at] = bits.signed(size) << this.scan.shift;
    }
    if (this.emptyRun > 0) this.emptyRun--;
  }

  private refineDetail(codes: Codes, values: Int16Array, from: number, last: number): void {
    const { bits } = this;
    let at = from;
    while (at <= last && this.emptyRun === 0) {
      const symbol = bits.symbol(codes);
      const zeros = symbol >> 4;
      const size = symbol & 15;
      if (size === 0 && zeros < 15) {
        this.emptyRun = (1 << zeros) + bits.take(zeros);
        break;
      }
      const value = bits.signed(size) << this.scan.shift;
      at = this.refineUpTo(zeros, values, at, last);
      if (size > 1 || at > last) throw new Unreadable();
      values[at++] = value;
    }
    if (this.emptyRun === 0) return;
    this.refineUpTo(COEFFICIENTS, values, at, last);
    this.emptyRun--;
  }

  /** Adds a bit to each coefficient that has begun, and stops at the zero that follows so many others. */
  private refineUpTo(zeros: number, values: Int16Array, from: number, last: number): number {
    const bit = 1 << this.scan.shift;
    let at = from;
    for (let left = zeros; at <= last; at++) {
      const value = values[at] ?? 0;
      if (value === 0) {
        if (left-- === 0) break;
      } else if (this.bits.take(1) && (value & bit) === 0) values[at] = value + (value > 0 ? bit : -bit);
    }
    return at;
  }
}
