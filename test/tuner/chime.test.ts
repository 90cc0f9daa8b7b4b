import { FRAME_SIZE, toPcm } from '../../model/audio/frames';
import { CLICKS, renderClick } from '../../model/synthesis/tones';
import { Scene } from '../support/signals';
import { A4, E5, G4, Player } from './Player';

/** Plays a scene, and lets `onTick` add to the part that has not been heard yet. */
function play(player, scene, onTick) {
  const heard = [];
  for (
    let position = 0;
    position + FRAME_SIZE <= scene.samples.length;
    position += FRAME_SIZE
  ) {
    const ticks = player.ticked.length;
    const samples = toPcm(
      scene.samples.subarray(position, position + FRAME_SIZE),
    );
    heard.push(
      player.tuner.hear({ samples, position, sampleRate: scene.rate }),
    );
    if (player.ticked.length > ticks) {
      onTick(heard.at(-1).atMs / 1000);
    }
  }
  return heard;
}

/** The chime at its full level, 20 dB and more over the ringing string, with two echoes. */
function addChime(scene, at) {
  const chime = new Float32Array(Math.round(CLICKS.chime.seconds * scene.rate));
  renderClick(chime, scene.rate, 'chime');
  for (const [delay, share] of [
    [0, 1],
    [0.04, 0.3],
    [0.13, 0.1],
  ]) {
    const start = Math.round((at + delay) * scene.rate);
    chime.forEach((sample, i) => (scene.samples[start + i] += share * sample));
  }
}

describe.each([
  [1, E5, 44100, 0.02],
  [3, A4, 48000, 0.15],
  [9, G4, 16000, 0.3],
  [1, E5, 44100, 0.47],
])(
  'string %d (MIDI %d) at %d Hz, with the chime %d s late',
  (string, midi, rate, late) => {
    test.each([
      ['rings on', 4],
      ['is damped', 1.2],
    ])(
      'when the string %s, the chime is neither a note nor a pluck',
      (_, seconds) => {
        const scene = new Scene(4, { rate }).pluck(0.3, midi, {
          seconds,
          dbPerSecond: 12,
        });
        const player = new Player(string);
        const heard = play(player, scene, at => addChime(scene, at + late));
        expect(player.ticked).toEqual([string]);
        expect(heard.at(-1).pluck).toBe(1);
        expect(
          heard.filter(({ hz, atMs }) => hz && atMs > 1000 * (seconds + 0.5)),
        ).toEqual([]);
      },
    );

    test('a soft pluck half a second after the tick is heard as soon as without it', () => {
      const [quiet, chimed] = [false, true].map(chime => {
        const scene = new Scene(3.5, { rate }).pluck(0.3, midi, {
          seconds: 1.5,
        });
        const ticks = [];
        play(new Player(string), scene, at => {
          if (ticks.push(at) === 1) {
            scene.pluck(at + 0.5, midi, { dbfs: -26 });
          }
          if (chime) {
            addChime(scene, at + late);
          }
        });
        return ticks;
      });
      expect(quiet).toHaveLength(2);
      expect(chimed).toEqual(quiet);
    });
  },
);
