import type { StrumExample } from '../../model/lessons/lesson';
import { gridOf, parseGrid, type Grid } from '../../model/playback/rhythm';
import { byId } from '../byId';
import { RHYTHMS } from '../rhythmList';

export function exampleGrid(example: StrumExample): Grid {
  return 'grid' in example
    ? { ...parseGrid(example.grid), meter: example.meter ?? '2/4' }
    : gridOf(byId(RHYTHMS, example.rhythmId));
}
