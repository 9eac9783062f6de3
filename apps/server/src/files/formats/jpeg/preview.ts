import { Bits, Unreadable, type Codes } from './bits.ts';
import { BLOCK_EDGE, COEFFICIENTS, present, readFrame, type Frame } from './frame.ts';
import { markerOf, markers } from './segments.ts';

const STRIDE_BITS = 12;
const ENDS_BLOCK = 1 << 16;
const SIXTEEN_ZEROS = 0xf0;

/** For each 12 bits, what the whole codes among them add up to: bits, then coefficients times 256, then `ENDS_BLOCK`. */
function stridesOf(codes: Codes): Int32Array {
  const strides = new Int32Array(1 << STRIDE_BITS);
  for (let start = 0; start < strides.length; start++) {
    let [bits, passed, end] = [0, 0, 0];
    while (bits < STRIDE_BITS && !end) {
      const code = codes[(start << (16 - STRIDE_BITS + bits)) & 0xffff] ?? 0;
      const symbol = code & 0xff;
      const isOdd = (symbol & 15) === 0 && symbol !== 0 && symbol !== SIXTEEN_ZEROS;
      if (code === 0 || isOdd || bits + (code >> 8) > STRIDE_BITS) break;
      bits += (code >> 8) + (symbol & 15);
      if (symbol === 0) end = ENDS_BLOCK;
      else passed += (symbol >> 4) + 1;
    }
    // A stride that passes a whole block is never taken.
    strides[start] = bits | ((bits ? Math.min(passed, COEFFICIENTS) : COEFFICIENTS) << 8) | end;
  }
  return strides;
}

/** Walks over the detail of one block, several codes at a time. */
function skipDetail(bits: Bits, codes: Codes, strides: Int32Array): void {
  const { view } = bits;
  let { position } = bits;
  let next = 1;
  while (next < COEFFICIENTS) {
    const ahead = view.getUint32(position >>> 3) << (position & 7);
    const stride = strides[ahead >>> (32 - STRIDE_BITS)] ?? 0;
    const reached = next + ((stride >> 8) & 0xff);
    if (reached < COEFFICIENTS) {
      position += stride & 0xff;
      if (stride >= ENDS_BLOCK) break;
      next = reached;
      continue;
    }
    const code = codes[ahead >>> 16] ?? 0;
    const symbol = code & 0xff;
    position += (code >> 8) + (symbol & 15);
    if (code !== 0 && symbol === 0) break;
    next += (symbol >> 4) + 1;
    if (next > COEFFICIENTS || ((symbol & 15) === 0 && symbol !== SIXTEEN_ZEROS)) throw new Unreadable();
  }
  bits.position = position;
}

/** Each channel's mean in each unit, from -128 to 127. */
function unitMeans({ unit, scans, components, dcSteps }: Frame): Float32Array[] {
  const { channels, data, restartEvery } = present(scans[0]);
  const [bits, units] = [new Bits(data), unit.columns * unit.rows];
  const readers = channels.map(({ component, dc, ac }, place) => {
    if (component !== components[place]) throw new Unreadable();
    const blocks = component.across * component.down;
    const scale = present(dcSteps.get(component.quantisation)) / BLOCK_EDGE / blocks;
    const [codes, means] = [present(ac), new Float32Array(units)];
    return { dc: present(dc), codes, strides: stridesOf(codes), blocks, scale, means, level: 0 };
  });
  for (let at = 0; at < units; at++) {
    for (const reader of readers) {
      let sum = 0;
      for (let block = 0; block < reader.blocks; block++) {
        sum += reader.level += bits.signed(bits.symbol(reader.dc));
        skipDetail(bits, reader.codes, reader.strides);
      }
      reader.means[at] = sum * reader.scale;
    }
    if (at + 1 < units && (!restartEvery || (at + 1) % restartEvery > 0)) continue;
    if (bits.endInterval() > 0) throw new Unreadable();
    for (const reader of readers) reader.level = 0;
  }
  if (!bits.isFinished) throw new Unreadable();
  return readers.map(({ means }) => means);
}

function isPlain(segments: Buffer[], { isProgressive, components, scans }: Frame): boolean {
  const { channels, first, last, refines, shift } = present(scans[0]);
  const isOneScan = scans.length === 1 && channels.length === components.length;
  const isInFull = !isProgressive && first === 0 && last === COEFFICIENTS - 1 && !refines && shift === 0;
  // Other ids, or Adobe's header, may mean other colours than grey or YCbCr.
  const hasUsualColours =
    ['1', '1,2,3'].includes(components.map(({ id }) => id).join()) &&
    segments.every((segment) => markerOf(segment) !== markers.adobe);
  return isOneScan && isInFull && hasUsualColours && markerOf(present(segments.at(-2))) === markers.scan;
}

/**
 * A photo within `edge` pixels, in RGBA. It reads every code of the file, and so proves it whole, but computes only
 * each block's mean, which takes a third of the time of the smallest decode. It is stricter than a decoder: what
 * is `Unreadable` here may still be a sound photo.
 */
export function previewOf(segments: Buffer[], edge: number) {
  const frame = readFrame(segments);
  const { columns, rows } = frame.unit;
  const scale = edge / Math.max(frame.width, frame.height);
  const [width, height] = [Math.round(frame.width * scale), Math.round(frame.height * scale)];
  if (!isPlain(segments, frame) || width * height === 0 || columns < width || rows < height) throw new Unreadable();

  const planes = unitMeans(frame);
  const rgba = new Uint8ClampedArray(width * height * 4);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const [x, y] = [pixel % width, Math.floor(pixel / width)];
    const [left, right] = [Math.round((x * columns) / width), Math.round(((x + 1) * columns) / width)];
    const [top, bottom] = [Math.round((y * rows) / height), Math.round(((y + 1) * rows) / height)];
    const [light = 0, blue = 0, red = 0] = planes.map((means) => {
      let sum = 0;
      for (let row = top; row < bottom; row++)
        for (let column = left; column < right; column++) sum += means[row * columns + column] ?? 0;
      return sum / (right - left) / (bottom - top);
    });
    const grey = light + 128;
    rgba.set([grey + 1.402 * red, grey - 0.344 * blue - 0.714 * red, grey + 1.772 * blue, 255], pixel * 4);
  }
  return { width, height, rgba };
}
