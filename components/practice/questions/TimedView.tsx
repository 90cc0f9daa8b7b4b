import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useService } from '../../../hooks/services';
import { useSetting } from '../../../hooks/store';
import { useFrames } from '../../../hooks/useDrillMicrophone';
import { usePlayback, usePreparedNotes } from '../../../hooks/usePlayback';
import { frameEndSeconds } from '../../../model/audio/frames';
import type { TimedAttempt } from '../../../model/drills/round';
import { StrokeLog } from '../../../model/drills/StrokeLog';
import { playedMs, roundPerformance } from '../../../model/drills/timedRound';
import { StrokeDetector } from '../../../model/hearing/StrokeDetector';
import { Scheduler } from '../../../services/sound/Scheduler';
import { PlayButton } from '../../../widgets/PlayButton';
import { ListeningSign } from '../ListeningSign';
import { QuestionFrame, type FrameProps } from '../QuestionFrame';
import { TapPad } from '../TapPad';
import { Conductor } from './Conductor';
import type { QuestionProps } from './props';
import { TimedMarks } from './TimedMarks';

/** The marks take the pad's place and have no button there, so taps that run on past the last bar do nothing. */
export function TimedView({
  attempt,
  tuning,
  ear,
  onMove,
  frame,
}: QuestionProps<TimedAttempt> & { frame: FrameProps }): ReactElement {
  const { t } = useTranslation();
  const scheduler = useService(Scheduler);
  const [tapDelayMs] = useSetting('tapDelayMs');
  const { playing, play, stop } = usePlayback();
  const [log] = useState(() => new StrokeLog());
  const [detector] = useState(() => new StrokeDetector());
  const byMicrophone = ear !== null;
  usePreparedNotes(attempt.prompt === 'pulse' ? [] : tuning.midi);
  // Bars that the microphone never heard must not be scored as missed.
  useEffect(() => stop, [stop, byMicrophone]);

  useFrames(ear, sound => {
    const stroke = detector.hear(sound);
    const elapsed = scheduler.elapsed();
    if (sound.position === 0) {
      log.restartClock();
    }
    if (elapsed !== null) {
      log.synchronise(frameEndSeconds(sound), elapsed);
      if (stroke !== null) {
        log.add(stroke);
      }
    }
  });

  function handIn(): void {
    const tapsMs = playedMs(attempt, log.seconds(), {
      byMicrophone,
      tapDelayMs,
    });
    onMove({ type: 'play', tapsMs, byMicrophone });
  }

  function start(): void {
    log.clear();
    play(
      roundPerformance(attempt, tuning.midi, byMicrophone),
      finished => finished && handIn(),
    );
  }

  return attempt.judgement ? (
    <QuestionFrame {...frame}>
      <TimedMarks
        question={attempt}
        judgement={attempt.judgement}
        tuning={tuning}
      />
    </QuestionFrame>
  ) : (
    <QuestionFrame
      {...frame}
      action={
        <PlayButton
          main
          grow
          label={t('practice.go')}
          playing={playing}
          onPlay={start}
          onStop={stop}
        />
      }
    >
      <Conductor question={attempt} playing={playing} />
      {ear ? (
        <ListeningSign text={t('practice.strumToMicrophone')} />
      ) : (
        <TapPad log={log} />
      )}
    </QuestionFrame>
  );
}
