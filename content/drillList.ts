import type { DrillKind } from '../model/drills';
import type { Localised } from '../model/language';
import data from './drills.json';

export interface Drill {
  id: string;
  kind: DrillKind;
  title: Localised;
  summary: Localised;
  /** What each of the three levels asks. */
  levels: Localised[];
}

export const DRILLS = data as Drill[];
