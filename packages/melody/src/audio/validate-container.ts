import { ClipError } from './clip-error';

/** Streaming WAV writers leave a size near 2 GiB or 4 GiB in the header. */
const MIN_WAV_PLACEHOLDER_SIZE = 0x7fff_0000;
const WEBM_SEGMENT_ID = Buffer.from([0x18, 0x53, 0x80, 0x67]);
/** AAC at 96 kHz, with 1,024 samples a packet. */
const MAX_AAC_PACKETS_PER_SECOND = 94;
/** Byte offset of the entry count in each MP4 box that holds a per-packet table. */
const MP4_ENTRY_COUNT_OFFSETS = {
  stsz: 16,
  stts: 12,
  stsc: 12,
  stco: 12,
  co64: 12,
  elst: 12,
  trun: 12,
};

function assertComplete(file: Buffer, declaredLength: number): void {
  if (declaredLength > file.length) {
    throw new ClipError(
      'truncated',
      `The clip is truncated: it declares ${declaredLength} bytes and has ${file.length}.`,
    );
  }
}

/** Returns the offset of each box of `type`, at any nesting depth. */
function findMp4Boxes(file: Buffer, type: string): number[] {
  const offsets: number[] = [];
  for (let index = file.indexOf(type, 4); index >= 0; index = file.indexOf(type, index + 1)) {
    if (file.readUInt32BE(index - 4) <= file.length) offsets.push(index - 4);
  }
  return offsets;
}

function readMp4BoxSize(file: Buffer, offset: number): number {
  const size = file.readUInt32BE(offset);
  if (size === 0) return file.length - offset;
  return size === 1 ? Number(file.readBigUInt64BE(offset + 8)) : size;
}

/**
 * The MP4 decoder allocates its tables by their declared counts, and decodes a whole file in one
 * call when the tables come last, so the duration has to be bounded before decoding.
 */
export function validateMp4(file: Buffer, maxSeconds: number): void {
  for (let offset = 0; offset + 8 <= file.length;) {
    offset += Math.max(8, readMp4BoxSize(file, offset));
    assertComplete(file, offset);
  }
  if (findMp4Boxes(file, 'moov').length === 0) {
    throw new ClipError('truncated', 'The clip is truncated: it has no moov box.');
  }
  for (const offset of findMp4Boxes(file, 'stsd')) {
    if (file.toString('latin1', offset + 20, offset + 24) !== 'mp4a') {
      throw new ClipError('not_audio', 'The MP4 clip has a track that is not AAC audio.');
    }
  }
  for (const [type, countOffset] of Object.entries(MP4_ENTRY_COUNT_OFFSETS)) {
    let entryCount = 0;
    for (const offset of findMp4Boxes(file, type)) {
      entryCount += file.readUInt32BE(offset + countOffset);
    }
    if (entryCount > maxSeconds * MAX_AAC_PACKETS_PER_SECOND) {
      throw new ClipError('too_long', `The clip is longer than ${maxSeconds} seconds.`);
    }
  }
}

export function validateWav(file: Buffer): void {
  // The size excludes an 8-byte header, but some writers include it.
  const riffSize = file.readUInt32LE(4);
  if (riffSize < MIN_WAV_PLACEHOLDER_SIZE) assertComplete(file, riffSize);
}

export function validateWebm(file: Buffer): void {
  const segmentOffset = file.indexOf(WEBM_SEGMENT_ID);
  if (segmentOffset < 0) {
    throw new ClipError('truncated', 'The clip is truncated: it has no WebM segment.');
  }
  // An EBML size has one leading zero bit for each further byte. All ones means unknown.
  const sizeOffset = segmentOffset + WEBM_SEGMENT_ID.length;
  const byteCount = Math.clz32(file.readUInt8(sizeOffset)) - 23;
  const unknownSize = (1n << BigInt(7 * byteCount)) - 1n;
  const size = (file.readBigUInt64BE(sizeOffset) >> BigInt(64 - 8 * byteCount)) & unknownSize;
  if (size !== unknownSize) assertComplete(file, sizeOffset + byteCount + Number(size));
}
