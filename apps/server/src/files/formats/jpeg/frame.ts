import { codesOf, Unreadable, type Codes } from './bits.ts';
import { isMetadata, markerOf, markers } from './segments.ts';

export const BLOCK_EDGE = 8;
export const COEFFICIENTS = 64;
const MOST_BLOCKS_A_UNIT = 10;

/** One channel. `across` and `down` count its blocks in a unit, the square that holds every channel's. */
export interface Component {
  id: number;
  across: number;
  down: number;
  quantisation: number;
}

export interface Scan {
  channels: { component: Component; dc: Codes | undefined; ac: Codes | undefined }[];
  /** The coefficients that it carries, in zigzag order. */
  first: number;
  last: number;
  /** Whether it adds one bit to coefficients that an earlier scan began. */
  refines: boolean;
  /** The lowest bit that it carries. */
  shift: number;
  restartEvery: number;
  data: Buffer;
}

export interface Frame {
  isProgressive: boolean;
  width: number;
  height: number;
  components: Component[];
  /** A unit's size in blocks, and how many units cover the picture. */
  unit: { across: number; down: number; columns: number; rows: number };
  /** The step of the first coefficient, for each quantisation table. */
  dcSteps: Map<number, number>;
  scans: Scan[];
}

export function present<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new Unreadable();
  return value;
}

const halves = (byte: number) => [byte >> 4, byte & 15] as const;

function readSize(body: Buffer, isProgressive: boolean) {
  const [height, width, count] = [body.readUInt16BE(1), body.readUInt16BE(3), body.readUInt8(5)];
  const components = Array.from({ length: count }, (_, place): Component => {
    const at = 6 + 3 * place;
    // A lone channel is never interleaved, whatever it says.
    const [across, down] = count === 1 ? [1, 1] : halves(body.readUInt8(at + 1));
    return { id: body.readUInt8(at), across, down, quantisation: body.readUInt8(at + 2) };
  });
  const across = Math.max(...components.map((each) => each.across));
  const down = Math.max(...components.map((each) => each.down));
  const dividesUnit = components.every((each) => across % each.across === 0 && down % each.down === 0);
  const blocks = components.reduce((sum, each) => sum + each.across * each.down, 0);
  const isSound = width * height * count > 0 && dividesUnit && Math.max(across, down) <= 4;
  if (body[0] !== 8 || !isSound || blocks > MOST_BLOCKS_A_UNIT) throw new Unreadable();
  const [columns, rows] = [Math.ceil(width / across / BLOCK_EDGE), Math.ceil(height / down / BLOCK_EDGE)];
  return { isProgressive, width, height, components, unit: { across, down, columns, rows } };
}

type Table = { counts: Buffer; symbols: Buffer };

function readCodeTables(body: Buffer, tables: Map<number, Table>): void {
  for (let at = 0; at < body.length;) {
    const [slot, counts] = [body.readUInt8(at), body.subarray(at + 1, (at += 17))];
    const symbols = body.subarray(at, (at += counts.reduce((sum, count) => sum + count, 0)));
    // The symbols of a table for first coefficients are sizes.
    if (slot < 0x10 && symbols.some((size) => size > 15)) throw new Unreadable();
    tables.set(slot, { counts, symbols });
  }
}

function readSteps(body: Buffer, steps: Map<number, number>, mayReplace: boolean): void {
  for (let at = 0; at < body.length;) {
    const [isWide, slot] = halves(body.readUInt8(at));
    if (steps.has(slot) && !mayReplace) throw new Unreadable();
    steps.set(slot, isWide ? body.readUInt16BE(at + 1) : body.readUInt8(at + 1));
    at += 1 + COEFFICIENTS * (isWide ? 2 : 1);
  }
}

function readScan(segment: Buffer, components: Component[], tables: Map<number, Table>) {
  const count = segment.readUInt8(4);
  const codesIn = (slot: number) => {
    const table = tables.get(slot);
    return table && codesOf(table.counts, table.symbols);
  };
  const channels = Array.from({ length: count }, (_, place) => {
    const [dc, ac] = halves(segment.readUInt8(6 + 2 * place));
    const component = present(components.find(({ id }) => id === segment[5 + 2 * place]));
    return { component, dc: codesIn(dc), ac: codesIn(0x10 + ac) };
  });
  const at = 5 + 2 * count;
  const [first, last] = [segment.readUInt8(at), segment.readUInt8(at + 1)];
  const [earlierShift, shift] = halves(segment.readUInt8(at + 2));
  if (count < 1 || count > components.length || segment.readUInt16BE(2) !== at + 1) throw new Unreadable();
  return { channels, first, last, refines: earlierShift > 0, shift, data: segment.subarray(at + 3) };
}

/** What the headers of an 8-bit, Huffman-coded JPEG say. Any other kind is `Unreadable`. */
export function readFrame(segments: Buffer[]): Frame {
  const [tables, dcSteps, scans] = [new Map<number, Table>(), new Map<number, number>(), [] as Scan[]];
  let size: ReturnType<typeof readSize> | undefined;
  let restartEvery = 0;
  for (const segment of segments.slice(1, -1)) {
    const [marker, body] = [markerOf(segment), segment.subarray(4)];
    if (marker <= markers.progressive && !size) size = readSize(body, marker === markers.progressive);
    else if (marker === markers.huffman) readCodeTables(body, tables);
    else if (marker === markers.quantisation) readSteps(body, dcSteps, scans.length === 0);
    else if (marker === markers.restartInterval) restartEvery = body.readUInt16BE(0);
    else if (marker === markers.scan)
      scans.push({ ...readScan(segment, present(size).components, tables), restartEvery });
    else if (!isMetadata(segment)) throw new Unreadable();
  }
  return { ...present(size), dcSteps, scans };
}
