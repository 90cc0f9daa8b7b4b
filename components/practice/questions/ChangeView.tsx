import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNames } from '../../../hooks/useNames';
import { usePlayback } from '../../../hooks/usePlayback';
import { useStopwatch } from '../../../hooks/useStopwatch';
import type { ChangeAttempt } from '../../../model/drills/changeAttempt';
import { chordPerformance } from '../../../model/playback/performance';
import { MUTED, stringNotes } from '../../../model/theory/neck';
import { Caption, Fill, Headline, Row } from '../../../Primitives';
import { ChordDiagram } from '../../../widgets/ChordDiagram';
import { shapeMarks } from '../../../widgets/marks';
import { Neck } from '../../../widgets/Neck';
import type { QuestionProps } from './props';
import { TimeLeft } from './TimeLeft';

export function ChangeView({
  attempt,
  tuning,
  onMove,
}: QuestionProps<ChangeAttempt>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const { play } = usePlayback();
  const { from, to, frets, fretCount, showShape, marks } = attempt;
  const name = names.chord(to.chord);
  useStopwatch(marks ? null : to, seconds => onMove({ type: 'wait', seconds }));
  useEffect(() => {
    if (marks?.[0]) {
      play(chordPerformance(stringNotes(tuning.midi, frets)));
    }
  }, [marks, frets, tuning, play]);

  return (
    <>
      <Row>
        <Fill>
          <Headline $centred>
            {t('practice.changeTo', {
              from: names.chord(from.chord),
              to: name,
            })}
          </Headline>
          <TimeLeft attempt={attempt} />
        </Fill>
        {showShape && (
          <ChordDiagram
            name={name}
            fingering={to.grip}
            width={116}
            height={140}
            onPlay={() => play(chordPerformance(to.grip.notes))}
          />
        )}
      </Row>
      {to.grip.frets.includes(MUTED) && (
        <Caption $centred>{t('chords.muteHint')}</Caption>
      )}
      <Neck
        tuning={tuning}
        fretCount={fretCount}
        marks={shapeMarks(frets).map(mark => ({
          ...mark,
          tone: marks ? 'good' : 'accent',
        }))}
        onPress={position => onMove({ type: 'tap', position })}
      />
    </>
  );
}
