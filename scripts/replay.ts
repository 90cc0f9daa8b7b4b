import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { FRAME_SIZE, type AudioFrame } from '../model/audio/frames';
import type { Aim } from '../model/tuner/StringJudge';
import { replayFrames } from './replayFrames';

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

const [casesFile] = process.argv.slice(2);
if (!casesFile) {
  console.error('Usage: npm run -s replay -- cases.json (see docs/tuner.md)');
  process.exit(2);
}
const cases: (Aim & { file: string })[] = JSON.parse(
  readFileSync(casesFile, 'utf8'),
);
for (const { file, ...aim } of cases) {
  const input = readFrames(file);
  const started = performance.now();
  const { ticks, frames } = replayFrames(input, aim);
  const cpuMs = performance.now() - started;
  console.log(
    JSON.stringify({
      ticks,
      frames: frames.map(({ atMs, hz }) => ({ atMs, hz })),
      cpuMs,
    }),
  );
}
