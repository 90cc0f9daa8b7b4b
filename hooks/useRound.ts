import { useCallback, useLayoutEffect, useState } from 'react';
import uuid from 'react-native-uuid';
import {
  afterMove,
  scoreOf,
  type Move,
  type Round,
} from '../model/drills/round';
import { QUESTION_COUNT, type Level } from '../model/records/progress';
import { drillFinished } from '../slices/drillResults';
import { useAppDispatch } from './store';

/** The round being played, if any. Its score is saved with the last answer. */
export function useRound(
  drillId: string,
  level: Level,
): {
  round: Round | null;
  setRound(round: Round): void;
  move(move: Move): void;
} {
  const dispatch = useAppDispatch();
  const [round, setRound] = useState<Round | null>(null);
  const score = round && scoreOf(round);
  useLayoutEffect(() => {
    if (score !== null) {
      dispatch(
        drillFinished({
          id: uuid.v4(),
          drillId,
          difficulty: level,
          score,
          total: QUESTION_COUNT,
          at: new Date().toISOString(),
        }),
      );
    }
  }, [score, drillId, level, dispatch]);
  return {
    round,
    setRound,
    move: useCallback(
      move => setRound(before => before && afterMove(before, move)),
      [],
    ),
  };
}
