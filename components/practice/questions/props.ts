import type { DrillEar } from '../../../hooks/useDrillMicrophone';
import type { Move } from '../../../model/drills/round';
import type { Strings } from '../../../model/theory/tuning';

export interface QuestionProps<Attempt> {
  attempt: Attempt;
  tuning: Strings;
  /** Null when the player answers by tapping. */
  ear: DrillEar | null;
  onMove(move: Move): void;
}
