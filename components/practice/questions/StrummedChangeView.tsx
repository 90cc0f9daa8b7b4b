import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFrames } from '../../../hooks/useDrillMicrophone';
import { useNames } from '../../../hooks/useNames';
import { useStopwatch } from '../../../hooks/useStopwatch';
import {
  CHANGE_ENDS,
  type ChangeAttempt,
} from '../../../model/drills/changeAttempt';
import { Body, Lettering } from '../../../Primitives';
import { Announcement } from '../../../widgets/Announcement';
import { gripBoard } from '../../../widgets/marks';
import { Neck } from '../../../widgets/Neck';
import { ListeningSign } from '../ListeningSign';
import type { QuestionProps } from './props';
import { TimeLeft } from './TimeLeft';

interface Props extends QuestionProps<ChangeAttempt> {
  /** For the chord that the round starts from. */
  waiting: boolean;
}

/** A change made on the instrument, large enough to read from a music stand. */
export function StrummedChangeView({
  attempt,
  waiting,
  tuning,
  ear,
  onMove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { from, to, showShape, marks } = attempt;
  const { chord, grip } = waiting ? from : to;
  const name = useNames().chord(chord);
  const reportTime = useStopwatch(waiting || marks ? null : to, seconds =>
    onMove({ type: 'wait', seconds }),
  );
  useFrames(ear, (frame, { chords }) => {
    const heard = chords.hear(
      frame,
      CHANGE_ENDS.map(end => attempt[end].grip.notes),
    );
    if (heard !== null) {
      if (CHANGE_ENDS[heard] === 'to') {
        reportTime();
      }
      onMove({ type: 'strum', chord: CHANGE_ENDS[heard] });
    }
  });

  return (
    <>
      <View>
        <Announcement text={name}>
          <Lettering $size={64}>{name}</Lettering>
        </Announcement>
        {waiting || marks ? (
          <Body $centred>
            {t(waiting ? 'practice.strumToStart' : 'practice.strumToGoOn')}
          </Body>
        ) : (
          <TimeLeft attempt={attempt} />
        )}
      </View>
      {showShape || waiting || marks ? (
        <Neck {...gripBoard(grip)} tuning={tuning} />
      ) : (
        <ListeningSign text={t('practice.strumFromMemory')} />
      )}
    </>
  );
}
