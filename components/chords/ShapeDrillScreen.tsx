import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlayback } from '../../hooks/usePlayback';
import { usePlayingTuning } from '../../hooks/useTuning';
import { chordPerformance } from '../../model/playback/performance';
import { pick } from '../../model/random';
import {
  spellInChord,
  voicingFaults,
  type Chord,
} from '../../model/theory/chords';
import { OPEN_FRETS, stringNotes } from '../../model/theory/neck';
import type { ScreenProps } from '../routes';
import { Caption, Title, Wrap } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { MessageBox } from '../../widgets/MessageBox';
import { Screen } from '../../widgets/Screen';
import { ShapeNeck } from '../../widgets/ShapeNeck';
import { useNames } from '../../hooks/useNames';
import { gripsOf } from '../../model/theory/grips';
import { everydayChords } from '../../model/theory/grips/everyday';

export function ShapeDrillScreen({
  route,
}: ScreenProps<'ShapeDrill'>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const tuning = usePlayingTuning();
  const { play } = usePlayback();
  const [chord, setChord] = useState<Chord>(route.params);
  const [{ frets, checked }, setAttempt] = useState({
    frets: OPEN_FRETS,
    checked: false,
  });
  const notes = stringNotes(tuning.midi, frets);
  const faults = voicingFaults(chord, notes);
  const answer = gripsOf(chord, tuning).at(0);

  function check(): void {
    setAttempt({ frets, checked: true });
    play(chordPerformance(notes));
  }

  function next(): void {
    setChord(
      pick(
        everydayChords(tuning).filter(other => other.root !== chord.root),
        Math.random,
      ) ?? chord,
    );
    setAttempt({ frets: OPEN_FRETS, checked: false });
  }

  const listed = (pitches: number[]): string =>
    pitches.map(pitch => names.note(spellInChord(pitch, chord))).join(', ');
  const faultText = (['missing', 'foreign'] as const)
    .flatMap(kind =>
      faults?.[kind].length
        ? t(`chords.${kind}`, { notes: listed(faults[kind]) })
        : [],
    )
    .join(' ');

  return (
    <Screen
      foot={
        <>
          {checked && (
            <MessageBox
              tone={faults ? 'bad' : 'good'}
              title={t(faults ? 'common.notQuite' : 'common.correct')}
              detail={faultText || undefined}
            />
          )}
          <Wrap>
            <Button grow label={t('common.check')} onPress={check} />
            <Button
              grow
              tone={checked && !faults ? 'accent' : 'outline'}
              label={t('common.next')}
              onPress={next}
            />
          </Wrap>
        </>
      }
    >
      <Title>{t('chords.form', { chord: names.chord(chord) })}</Title>
      <Caption $centred>{t('chords.formHint')}</Caption>
      <ShapeNeck
        tuning={tuning}
        fretCount={12}
        frets={frets}
        onChange={changed => setAttempt({ frets: changed, checked: false })}
      />
      <Button
        tone="outline"
        label={t('chords.showShape')}
        disabled={!answer}
        onPress={() =>
          answer && setAttempt({ frets: answer.frets, checked: false })
        }
      />
    </Screen>
  );
}
