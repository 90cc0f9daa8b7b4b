import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byId } from '../../content/byId';
import { DRILLS } from '../../content/drillList';
import { RHYTHMS } from '../../content/rhythmList';
import { useLanguage } from '../../hooks/useNames';
import { usePause } from '../../hooks/usePause';
import { useRound } from '../../hooks/useRound';
import { useTitle } from '../../hooks/useTitle';
import { usePlayingTuning } from '../../hooks/useTuning';
import { QUESTIONS } from '../../model/drills';
import { startRound } from '../../model/drills/round';
import { gridOf } from '../../model/playback/rhythm';
import { EmptyState } from '../../widgets/EmptyState';
import type { ScreenProps } from '../routes';
import { DrillResults } from './DrillResults';
import { DrillRun } from './DrillRun';
import { DrillSetupForm, type DrillOptions } from './DrillSetupForm';

export function DrillScreen({
  route: { params },
  navigation,
}: ScreenProps<'Drill'>): ReactElement {
  const { t } = useTranslation();
  const tuning = usePlayingTuning();
  const drill = byId(DRILLS, params.drillId);
  const [options, setOptions] = useState((): DrillOptions => {
    const rhythm = params.rhythmId
      ? byId(RHYTHMS, params.rhythmId)
      : RHYTHMS[0];
    return {
      level: 1,
      rhythm,
      bpm: params.bpm ?? rhythm.bpm,
      microphone: false,
    };
  });
  const { level, rhythm, bpm, microphone } = options;
  const { round, setRound, move } = useRound(drill.id, level);
  const pause = usePause();
  const title = drill.title[useLanguage()];
  useTitle(round && drill.kind === 'strum' ? rhythm.name : title);

  function start(): void {
    const questions = QUESTIONS[drill.kind]({
      level,
      tuning,
      random: Math.random,
      strum: { grid: gridOf(rhythm), bpm },
      chords: params.chords,
    });
    setRound(startRound(questions, tuning));
  }

  if (!round) {
    return (
      <DrillSetupForm
        drill={drill}
        chords={params.chords}
        options={options}
        onChange={setOptions}
        onStart={start}
      />
    );
  }
  if (round.questions.length === 0) {
    return (
      <EmptyState
        icon="hand-back-right-outline"
        title={t('practice.noChords.title')}
        detail={t('practice.noChords.detail')}
      />
    );
  }
  return round.current ? (
    <DrillRun
      round={round}
      attempt={round.current}
      microphone={microphone}
      pause={pause}
      onMove={move}
    />
  ) : (
    <DrillResults
      drillId={drill.id}
      level={level}
      round={round}
      onAgain={start}
      onDone={() => navigation.goBack()}
    />
  );
}
