import { sequence } from '../../model/range';
import type { NoteShape, Scene } from '../support/signals';

const PARTIALS = sequence(9, 1).map(order => 1 / order);
/** Two equal strings could cancel, which real ones never quite do. */
const PARTNER_DB = -4;

/** Sounds the strings from the last to the first, in `sweep` seconds. Each rings until it has died away. */
export function strum(
  scene: Scene,
  at: number,
  notes: readonly number[],
  { sweep = 0.03, dbfs = -30, ...shape }: NoteShape & { sweep?: number } = {},
): Scene {
  [...notes].reverse().forEach((note, order) =>
    scene.pluck(at + (sweep * order) / notes.length, note, {
      dbfs: dbfs + PARTNER_DB * (order % 2),
      dbPerSecond: 30,
      partials: PARTIALS,
      ...shape,
    }),
  );
  return scene;
}
