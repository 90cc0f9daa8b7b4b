import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayback } from '../../../hooks/usePlayback';
import type { TimedQuestion } from '../../../model/drills/question';
import { roundPerformance } from '../../../model/drills/timedRound';
import type { Judgement } from '../../../model/drills/timedScore';
import type { Strings } from '../../../model/theory/tuning';
import { Caption, Fill, Row } from '../../../Primitives';
import { MessageBox } from '../../../widgets/MessageBox';
import { PlayButton } from '../../../widgets/PlayButton';
import { BarMarks } from './BarMarks';

interface Props {
  question: TimedQuestion;
  judgement: Judgement;
  tuning: Strings;
}

export function TimedMarks({
  question,
  judgement: { bars, lean, ms },
  tuning,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { playing, play, stop } = usePlayback();
  const correct = bars.filter(bar => bar.correct).length;
  const allRight = correct === bars.length;
  const verdict = t(allRight ? 'common.correct' : 'common.notQuite');
  const wrongTone = correct > 0 ? 'waiting' : 'bad';
  return (
    <>
      <Row>
        <Fill>
          <MessageBox
            tone={allRight ? 'good' : wrongTone}
            title={
              bars.length > 1
                ? t('practice.barsRight', { correct, outOf: bars.length })
                : verdict
            }
            detail={t(`practice.lean.${lean}`, { ms })}
          />
        </Fill>
        <PlayButton
          iconOnly
          icon="volume-high"
          label={t('practice.hearAgain')}
          playing={playing}
          onStop={stop}
          onPlay={() =>
            play(roundPerformance({ ...question, bars: [] }, tuning.midi))
          }
        />
      </Row>
      <BarMarks grid={question.grid} bars={bars} />
      {bars.some(bar => bar.forgiven) && (
        <Caption $centred>{t('practice.forgiven')}</Caption>
      )}
    </>
  );
}
