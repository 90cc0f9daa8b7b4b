import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import {
  FRAME_SIZE,
  frameEndSeconds,
  type AudioFrame,
} from '../model/audio/frames';
import { ChordListener } from '../model/hearing/ChordListener';
import { StrokeDetector } from '../model/hearing/StrokeDetector';
import { replayFrames, type Aim } from './replayFrames';

type Case = Aim & { file: string; mode?: string; chords: number[][] };

interface WavFormat {
  sampleRate: number;
  numChannels: number;
  bitsPerSample: number;
}

function readFrames(file: string): AudioFrame[] {
  const wav = new WaveFile(readFileSync(file));
  const { sampleRate, numChannels, bitsPerSample } = wav.fmt as WavFormat;
  if (numChannels !== 1 || bitsPerSample !== 16) {
    throw new Error(`${file} is not mono 16-bit PCM`);
  }
  const bytes = (wav.data as { samples: Uint8Array }).samples;
  const pcm = new Int16Array(new Uint8Array(bytes).buffer);
  return Array.from(
    { length: Math.floor(pcm.length / FRAME_SIZE) },
    (_, i) => ({
      samples: pcm.subarray(i * FRAME_SIZE, (i + 1) * FRAME_SIZE),
      sampleRate,
      position: i * FRAME_SIZE,
    }),
  );
}

/** Each mode plays a case's frames through a fresh listener, and returns what to print. */
const MODES: Record<string, (input: AudioFrame[], each: Case) => object> = {
  tune: replayFrames,
  strokes(input) {
    const detector = new StrokeDetector();
    const seconds = input.flatMap(frame => detector.hear(frame) ?? []);
    return { strokesMs: seconds.map(at => 1000 * at) };
  },
  chord(input, { chords, a4Hz }) {
    const listener = new ChordListener(a4Hz);
    const heard = input.flatMap(frame => {
      const chord = listener.hear(frame, chords);
      return chord === null
        ? []
        : { atMs: 1000 * frameEndSeconds(frame), chord };
    });
    return { heard };
  },
};

const [casesFile] = process.argv.slice(2);
if (!casesFile) {
  console.error('Usage: npm run -s replay -- cases.json (see docs/tuner.md)');
  process.exit(2);
}
const cases: Case[] = JSON.parse(readFileSync(casesFile, 'utf8'));
for (const each of cases) {
  const { file, mode = 'tune' } = each;
  if (!Object.hasOwn(MODES, mode)) {
    throw new Error(
      `${file}: the mode must be one of ${Object.keys(MODES).join(', ')}`,
    );
  }
  const input = readFrames(file);
  const started = performance.now();
  const result = MODES[mode](input, each);
  const cpuMs = performance.now() - started;
  console.log(JSON.stringify({ ...result, cpuMs }));
}
