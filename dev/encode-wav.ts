const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;

/** Encodes channels of equal length as 16-bit PCM WAV. Samples beyond ±1 are clipped. */
export function encodeWav(channels: Float32Array[], sampleRate: number): Uint8Array<ArrayBuffer> {
  const frameBytes = channels.length * BYTES_PER_SAMPLE;
  const dataBytes = channels[0].length * frameBytes;
  const bytes = new Uint8Array(HEADER_BYTES + dataBytes);
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();

  bytes.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the format chunk.
  view.setUint16(20, 1, true); // Integer PCM.
  view.setUint16(22, channels.length, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * frameBytes, true);
  view.setUint16(32, frameBytes, true);
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  bytes.set(encoder.encode('data'), 36);
  view.setUint32(40, dataBytes, true);

  channels.forEach((samples, channel) => {
    for (let frame = 0; frame < samples.length; frame++) {
      const offset = HEADER_BYTES + frame * frameBytes + channel * BYTES_PER_SAMPLE;
      view.setInt16(offset, Math.round(32_767 * Math.max(-1, Math.min(1, samples[frame]))), true);
    }
  });
  return bytes;
}
