import {crc32, deflateSync} from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const EIGHT_BIT_RGB = Buffer.from([8, 2, 0, 0, 0]);

function uint32(value) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function chunk(type, ...parts) {
  const body = Buffer.concat([Buffer.from(type), ...parts]);
  return Buffer.concat([uint32(body.length - 4), body, uint32(crc32(body))]);
}

/**
 * A PNG of RGBA pixels without their alpha. The App Store refuses an icon that
 * has the channel at all, and resvg always writes it.
 */
export function opaquePng({width, height, pixels}) {
  const rgb = pixels.filter((_, index) => index % 4 !== 3);
  const stride = width * 3;
  const unfilteredRows = Array.from({length: height}, (_, y) =>
    Buffer.concat([Buffer.of(0), rgb.subarray(y * stride, (y + 1) * stride)]),
  );
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', uint32(width), uint32(height), EIGHT_BIT_RGB),
    chunk('IDAT', deflateSync(Buffer.concat(unfilteredRows))),
    chunk('IEND'),
  ]);
}
