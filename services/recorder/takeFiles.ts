import {
  BYTES_PER_SAMPLE,
  WAV_HEADER_BYTES,
  wavHeader,
} from '../../model/audio/wav';
import type { Recording } from '../../model/records/tools';
import type { FilesPort, StoredFile } from '../ports';

export const FOLDER = 'recordings';

/** The name holds all that is needed to rescue a take that has no record. */
export function takeFileName(id: string, sampleRate: number): string {
  return `${id}_${sampleRate}.wav`;
}

/** Makes a take's header match its length and returns its record. A take with no sound is removed. */
export async function sealTake(
  files: FilesPort,
  { name, bytes, modifiedAt }: StoredFile,
): Promise<Omit<Recording, 'name'> | null> {
  const [, id, rate] = /^([\w-]+)_([1-9]\d*)\.wav$/.exec(name) ?? [];
  if (!id) {
    return null;
  }
  const fileUri = `${FOLDER}/${name}`;
  const samples = Math.floor((bytes - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE);
  if (samples <= 0) {
    await files.remove(fileUri);
    return null;
  }
  // If this fails the header is at most one write behind, which is no reason to lose the take.
  await files
    .write(fileUri, wavHeader(Number(rate), samples * BYTES_PER_SAMPLE), 0)
    .catch(() => undefined);
  return {
    id,
    fileUri,
    durationMs: Math.round((1000 * samples) / Number(rate)),
    createdAt: modifiedAt.toISOString(),
  };
}
