import { sequence } from '../../model/range';
import type { NoteShape, Scene } from '../support/signals';

const STRING = {
  dbfs: -32,
  dbPerSecond: 30,
  partials: sequence(9, 1).map(order => 1 / order),
};

/** Sounds the strings from the last to the first, in `sweep` seconds. Each rings until it has died away. */
export function strum(
  scene: Scene,
  at: number,
  notes: readonly number[],
  { sweep = 0.03, ...shape }: NoteShape & { sweep?: number } = {},
) {
  [...notes].reverse().forEach((note, order) =>
    scene.pluck(at + (sweep * order) / notes.length, note, {
      ...STRING,
      ...shape,
    }),
  );
  return scene;
}
