import { crc32, deflateSync } from 'node:zlib';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const INDEXED_COLOR_TYPE = 3;
const BIT_DEPTHS = [1, 2, 4, 8];

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function createChunk(type: string, data: Uint8Array): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** Starts each row with a zero byte, which means that the row has no filter. */
function packRows(paletteIndexes: Uint8Array, side: number, bitDepth: number): Uint8Array {
  const pixelsPerByte = 8 / bitDepth;
  const rowLength = 1 + side / pixelsPerByte;
  const rows = new Uint8Array(side * rowLength);
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      const offset = y * rowLength + 1 + Math.floor(x / pixelsPerByte);
      rows[offset] = ((rows[offset] ?? 0) << bitDepth) | (paletteIndexes[y * side + x] ?? 0);
    }
  }
  return rows;
}

/**
 * Encodes a square image with as few bits a pixel as `palette` needs. The PNG libraries compress
 * in JavaScript, which makes line art a fifth larger than zlib does.
 */
export function encodePalettePng(
  paletteIndexes: Uint8Array,
  side: number,
  palette: number[][],
): Uint8Array {
  const bitDepth = BIT_DEPTHS.find((depth) => palette.length <= 2 ** depth);
  if (bitDepth === undefined) {
    throw new RangeError(`palette must have at most 256 colours, got ${palette.length}`);
  }
  const header = Buffer.concat([
    encodeUint32(side),
    encodeUint32(side),
    Uint8Array.of(bitDepth, INDEXED_COLOR_TYPE, 0, 0, 0),
  ]);
  return Buffer.concat([
    PNG_SIGNATURE,
    createChunk('IHDR', header),
    createChunk('PLTE', Uint8Array.from(palette.flat())),
    createChunk('IDAT', deflateSync(packRows(paletteIndexes, side, bitDepth), { level: 9 })),
    createChunk('IEND', new Uint8Array()),
  ]);
}
