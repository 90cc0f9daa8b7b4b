import { sequence } from '../../model/range';

const STRING = {
  dbfs: -32,
  dbPerSecond: 30,
  partials: sequence(9, 1).map(order => 1 / order),
};

/** Sounds the strings from the last to the first, in `sweep` seconds. Each rings until it has died away. */
export function strum(scene, at, notes, { sweep = 0.03, ...shape } = {}) {
  notes.toReversed().forEach((note, order) =>
    scene.pluck(at + (sweep * order) / notes.length, note, {
      ...STRING,
      ...shape,
    }),
  );
  return scene;
}
