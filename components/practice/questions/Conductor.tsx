import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCue } from '../../../hooks/usePlayback';
import type { TimedQuestion } from '../../../model/drills/question';
import { DEMONSTRATION } from '../../../model/drills/timedRound';
import { beatsOf } from '../../../model/playback/rhythm';
import { Headline } from '../../../Primitives';
import { BeatLights } from '../../../widgets/BeatLights';
import { StrumGrid } from '../../../widgets/StrumGrid';

export function Conductor({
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
