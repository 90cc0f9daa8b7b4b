import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useService } from '../../../hooks/services';
import { useSetting } from '../../../hooks/store';
import {
  useCue,
  usePlayback,
  usePreparedNotes,
} from '../../../hooks/usePlayback';
import { frameEndSeconds } from '../../../model/audio/frames';
import type { TimedQuestion } from '../../../model/drills/question';
import { StrokeLog } from '../../../model/drills/StrokeLog';
import {
  DEMONSTRATION,
  echoSeconds,
  leadSeconds,
  roundPerformance,
} from '../../../model/drills/timedRound';
import {
  judgeRound,
  tendencyOf,
  type JudgedBar,
} from '../../../model/drills/timedScore';
import { StrokeDetector } from '../../../model/hearing/StrokeDetector';
import { beatsOf } from '../../../model/playback/rhythm';
import { Caption, Headline } from '../../../Primitives';
import { Scheduler } from '../../../services/sound/Scheduler';
import { BeatLights } from '../../../widgets/BeatLights';
import { PlayButton } from '../../../widgets/PlayButton';
import { StrumGrid } from '../../../widgets/StrumGrid';
import type { QuestionProps } from '../answer';
import { TapPad } from '../TapPad';
import type { DrillEar } from '../../../hooks/useDrillMicrophone';
import { BarMarks } from './BarMarks';

function Conductor({
  question,
  playing,
}: {
  question: TimedQuestion;
  playing: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { prompt, grid, bars, leadsStrokes } = question;
  const bar = useCue(playing, 'bar');
  const beat = useCue(playing, 'beat');

  function stage(): string {
    if (bar === null) {
      return t(`practice.prompts.${prompt}`);
    }
    if (bar < 0) {
      return t(bar === DEMONSTRATION ? 'practice.listen' : 'practice.getReady');
    }
    return bars.length > 1
      ? t('practice.barNumber', { bar: bar + 1 })
      : t('practice.yourTurn');
  }

  // When the timing drill's click drops out, the lights go with it.
  const unaided = prompt === 'pulse' && bar !== null && bars[bar] === 'nothing';
  return (
    <>
      <Headline $centred>{stage()}</Headline>
      <BeatLights beats={beatsOf(grid)} beat={unaided ? null : beat} />
      {prompt === 'strum' && (
        <StrumGrid
          grid={grid}
          beat={leadsStrokes || bar === DEMONSTRATION ? beat : null}
        />
      )}
    </>
  );
}

export function TimedView({
  question,
  tuning,
  ear,
  onAnswer,
}: QuestionProps<TimedQuestion> & { ear: DrillEar | null }): ReactElement {
  const { t } = useTranslation();
  const scheduler = useService(Scheduler);
  const [tapDelayMs] = useSetting('tapDelayMs');
  const { playing, play, stop } = usePlayback();
  const [log] = useState(() => new StrokeLog());
  const [judged, setJudged] = useState<JudgedBar[] | null>(null);
  usePreparedNotes(question.prompt === 'pulse' ? [] : tuning.midi);

  useEffect(() => {
    const detector = new StrokeDetector();
    return ear?.frames.subscribe(frame => {
      const stroke = frame && detector.hear(frame);
      const elapsed = scheduler.elapsed();
      if (frame && elapsed !== null) {
        log.synchronise(frameEndSeconds(frame), elapsed);
        if (stroke !== null) {
          log.add(stroke);
        }
      }
    });
  }, [ear, log, scheduler]);

  function judge(): void {
    const strokes = log.seconds();
    const delay = (ear && echoSeconds(question, strokes)) ?? tapDelayMs / 1000;
    const tapsMs = strokes.map(
      seconds => 1000 * (seconds - delay - leadSeconds(question)),
    );
    const bars = judgeRound(question, tapsMs);
    const { lean, ms } = tendencyOf(question, tapsMs);
    setJudged(bars);
    onAnswer({
      correct: bars.filter(bar => bar.correct).length,
      outOf: bars.length,
      detail: t(`practice.lean.${lean}`, { ms }),
    });
  }

  function start(): void {
    // The microphone would hear the app's own sound as strokes.
    const bars = question.bars.map(backing => (ear ? 'nothing' : backing));
    log.clear();
    play(
      roundPerformance({ ...question, bars }, tuning.midi),
      finished => finished && judge(),
    );
  }

  return judged ? (
    <>
      <StrumGrid grid={question.grid} />
      <BarMarks bars={judged} />
      <PlayButton
        icon="volume-high"
        label={t('practice.hearAgain')}
        playing={playing}
        onStop={stop}
        onPlay={() =>
          play(roundPerformance({ ...question, bars: [] }, tuning.midi))
        }
      />
    </>
  ) : (
    <>
      <Conductor question={question} playing={playing} />
      <PlayButton
        label={t('practice.go')}
        playing={playing}
        onPlay={start}
        onStop={stop}
      />
      {ear ? (
        <Caption $centred>{t('practice.strumToMicrophone')}</Caption>
      ) : (
        <TapPad log={log} />
      )}
    </>
  );
}
