import { promisify } from 'node:util';
import { constants, crc32, deflateRaw, deflateRawSync } from 'node:zlib';

const GZIP_HEADER = Buffer.from([0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff]);
// Handing a short text to another thread costs more than compressing it.
const SHORT_BYTES = 64 * 1024;
// Starting a compressor costs more than sending a tiny text.
const TINY_BYTES = 500;
const LIGHT = { level: 1, windowBits: 12, memLevel: 5 };

const deflateLong = promisify(deflateRaw);

/** Compresses the beginning of a text and leaves the stream open, so that many answers can share the work. */
export async function compressBeginning(text) {
  const bytes = Buffer.from(text);
  const open = { finishFlush: constants.Z_SYNC_FLUSH };
  const deflated =
    bytes.length < SHORT_BYTES
      ? deflateRawSync(bytes, { ...open, ...LIGHT })
      : await deflateLong(bytes, { ...open, level: 3 });
  return { deflated, crc: crc32(bytes), length: bytes.length };
}

/** A last block that holds its bytes as they are (RFC 1951, 3.2.4). */
function storedBlock(bytes) {
  const [low, high] = [bytes.length & 0xff, bytes.length >> 8];
  return [Buffer.from([1, low, high, ~low, ~high]), bytes];
}

/** One gzip stream (RFC 1952) of that beginning and this ending. */
export function gzipWithEnding({ deflated, crc, length }, text) {
  const ending = Buffer.from(text);
  const trailer = Buffer.allocUnsafe(8);
  trailer.writeUInt32LE(crc32(ending, crc), 0);
  trailer.writeUInt32LE(length + ending.length, 4);
  const lastBlock = ending.length < TINY_BYTES ? storedBlock(ending) : [deflateRawSync(ending, LIGHT)];
  return Buffer.concat([GZIP_HEADER, deflated, ...lastBlock, trailer]);
}
