import { crc32, deflateSync } from 'node:zlib';

const WIDTH = 160;
const HEIGHT = 120;
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const INDEXED_COLOR_TYPE = 3;
const NO_FILTER = 0;
const COLOR_COUNT = 256;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function createChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

/** From dark blue through magenta and orange to pale yellow. */
function createPalette(): Buffer {
  const colors = Array.from({ length: COLOR_COUNT }, (_, index) => {
    const heat = index / (COLOR_COUNT - 1);
    return [
      Math.min(1, 0.05 + 1.7 * heat),
      heat ** 2.2,
      0.25 + 0.9 * heat * (1 - heat) ** 2 + 0.4 * heat ** 6,
    ];
  });
  return Buffer.from(colors.flat().map((channel) => channel * 255));
}

/** Returns a PNG as a thermal camera would send it: two warm spots, one of which moves with `frameIndex`. */
export function createHeatMapPng(frameIndex: number): Buffer {
  const spots = [
    { x: 95 + 25 * Math.sin(frameIndex / 3), y: 55, radius: 32, heat: 0.95 },
    { x: 35, y: 90, radius: 24, heat: 0.55 },
  ];
  const rows = Array.from({ length: HEIGHT }, (_, y) => {
    const pixels = Array.from({ length: WIDTH }, (_, x) => {
      const heat = spots.reduce(
        (sum, spot) => sum + spot.heat * Math.exp(-((Math.hypot(x - spot.x, y - spot.y) / spot.radius) ** 2)),
        0,
      );
      return Math.min(heat, 1) * (COLOR_COUNT - 1);
    });
    return Buffer.from([NO_FILTER, ...pixels]);
  });
  const header = [
    encodeUint32(WIDTH),
    encodeUint32(HEIGHT),
    Buffer.from([BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0]),
  ];
  return Buffer.concat([
    PNG_SIGNATURE,
    createChunk('IHDR', Buffer.concat(header)),
    createChunk('PLTE', createPalette()),
    createChunk('IDAT', deflateSync(Buffer.concat(rows))),
    createChunk('IEND', Buffer.alloc(0)),
  ]);
}
