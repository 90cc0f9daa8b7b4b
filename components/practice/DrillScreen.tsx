import { useLayoutEffect, useState, type ReactElement } from 'react';
import uuid from 'react-native-uuid';
import { byId } from '../../content/byId';
import { DRILLS } from '../../content/drillList';
import { RHYTHMS } from '../../content/rhythmList';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { usePlayingTuning } from '../../hooks/useTuning';
import { QUESTIONS } from '../../model/drills';
import { bestScore } from '../../model/drills/history';
import { TRAINER_RHYTHMS } from '../../model/drills/timedQuestions';
import { gridOf } from '../../model/playback/rhythm';
import { QUESTION_COUNT } from '../../model/records/progress';
import type { ScreenProps } from '../routes';
import { drillFinished } from '../../slices/drillResults';
import { useLanguage } from '../../hooks/useNames';
import { DrillResults } from './DrillResults';
import { DrillRun, type Run } from './DrillRun';
import { DrillSetupForm, type DrillOptions } from './DrillSetupForm';

export function DrillScreen({
  route: { params },
  navigation,
}: ScreenProps<'Drill'>): ReactElement {
  const dispatch = useAppDispatch();
  const tuning = usePlayingTuning();
  const drill = byId(DRILLS, params.drillId);
  const title = drill.title[useLanguage()];
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const [options, setOptions] = useState((): DrillOptions => {
    const rhythm = byId(RHYTHMS, params.rhythmId ?? TRAINER_RHYTHMS[0]);
    return {
      level: 1,
      rhythm,
      bpm: params.bpm ?? rhythm.bpm,
      microphone: false,
    };
  });
  const [run, setRun] = useState<Run | null>(null);
  const [score, setScore] = useState<number | null>(null);
  const { level, rhythm, bpm, microphone } = options;
  const best = useAppSelector(state =>
    bestScore(state.drillResults, drill.id, level),
  );

  function start(): void {
    const questions = QUESTIONS[drill.kind]({
      level,
      tuning,
      random: Math.random,
      strum: { grid: gridOf(rhythm), bpm },
    });
    setScore(null);
    setRun({ questions, tuning, microphone });
  }

  function finish(correct: number): void {
    dispatch(
      drillFinished({
        id: uuid.v4(),
        drillId: drill.id,
        difficulty: level,
        score: correct,
        total: QUESTION_COUNT,
        at: new Date().toISOString(),
      }),
    );
    setScore(correct);
  }

  if (score !== null) {
    return (
      <DrillResults
        level={level}
        score={score}
        best={best ?? score}
        onAgain={start}
        onDone={() => navigation.goBack()}
      />
    );
  }
  return run ? (
    <DrillRun {...run} onFinish={finish} />
  ) : (
    <DrillSetupForm
      drill={drill}
      best={best}
      options={options}
      onChange={setOptions}
      onStart={start}
    />
  );
}
