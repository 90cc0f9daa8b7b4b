export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = 2;

/** The header of a mono 16-bit file, made apart from its samples so that they can be streamed. */
export function wavHeader(sampleRate: number, dataBytes: number): Uint8Array {
  const header = Uint8Array.from(
    'RIFF....WAVEfmt ....................data....',
    letter => letter.charCodeAt(0),
  );
  const fields = new DataView(header.buffer);
  fields.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  fields.setUint32(16, 16, true); // Size of the format chunk
  fields.setUint16(20, 1, true); // PCM
  fields.setUint16(22, 1, true); // Channels
  fields.setUint32(24, sampleRate, true);
  fields.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  fields.setUint16(32, BYTES_PER_SAMPLE, true);
  fields.setUint16(34, 8 * BYTES_PER_SAMPLE, true);
  fields.setUint32(40, dataBytes, true);
  return header;
}
