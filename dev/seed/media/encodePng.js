import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
// 8 bits per channel, RGBA, default compression and filtering, no interlacing.
const PIXEL_FORMAT = Buffer.from([8, 6, 0, 0, 0]);

function encodeInteger(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type, content) {
  const body = Buffer.concat([Buffer.from(type), content]);
  return Buffer.concat([encodeInteger(content.length), body, encodeInteger(crc32(body))]);
}

/** `getPixel(x, y)` receives coordinates from 0 to 1 and returns `[red, green, blue, alpha]`. */
export function encodePng(width, height, getPixel) {
  // Each row starts with a filter byte.
  const rowLength = 1 + width * 4;
  const rows = Buffer.alloc(rowLength * height);
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      rows.set(getPixel(column / width, row / height), row * rowLength + 1 + column * 4);
    }
  }
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([encodeInteger(width), encodeInteger(height), PIXEL_FORMAT])),
    encodeChunk('IDAT', deflateSync(rows)),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
