import type { Records } from '../../model/records';
import retired from './retired.json';

/** A chart that has left the songbook lives on, under its id, for a player who had starred or adjusted it. */
export function keepRetiredCharts({
  favourites,
  songPrefs,
  ownSongs,
}: Records): Partial<Records> {
  const wanted = new Set(
    [...favourites, ...songPrefs].map(({ songId }) => songId),
  );
  ownSongs.forEach(({ id }) => wanted.delete(id));
  const kept =
    wanted.size > 0 ? retired.filter(({ id }) => wanted.has(id)) : [];
  return kept.length > 0 ? { ownSongs: [...kept, ...ownSongs] } : {};
}
