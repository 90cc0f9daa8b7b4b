import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { describeShape } from '../../formatters/answers';
import { useNames } from '../../hooks/useNames';
import { usePlayback } from '../../hooks/usePlayback';
import { useTitle } from '../../hooks/useTitle';
import { usePlayingTuning } from '../../hooks/useTuning';
import { anotherChord, shapeFaults, tapShape } from '../../model/drills/shapes';
import { chordPerformance } from '../../model/playback/performance';
import { gripsOf } from '../../model/theory/grips';
import { MUTED, OPEN_FRETS, stringNotes } from '../../model/theory/neck';
import { Caption } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { shapeMarks, wrongMark } from '../../widgets/marks';
import { LOWEST_ROW, Neck } from '../../widgets/Neck';
import { Screen } from '../../widgets/Screen';
import { Verdict, VerdictSpace } from '../../widgets/Verdict';
import type { ScreenProps } from '../routes';
import { NoGrip } from './NoGrip';

/** The smallest phone shows this many frets before it must scroll. */
const FRETS_IN_VIEW = 7;

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8 },
  action: { flex: 1 },
});

export function ShapeDrillScreen({
  route,
}: ScreenProps<'ShapeDrill'>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const tuning = usePlayingTuning();
  const { play } = usePlayback();
  const scroll = useRef<ScrollView>(null);
  const [shape, setShape] = useState({
    chord: route.params,
    frets: OPEN_FRETS,
    checked: false,
  });
  const { chord, frets, checked } = shape;
  const name = names.chord(chord);
  useTitle(t('chords.form', { chord: name }));
  const [answer] = gripsOf(chord, tuning);
  if (!answer) {
    return <NoGrip name={name} />;
  }
  const faults = shapeFaults(shape, tuning);
  const solved = checked && !faults;

  function bringIntoView(held: number[]): void {
    const y = Math.max(0, Math.max(...held) - FRETS_IN_VIEW) * LOWEST_ROW;
    scroll.current?.scrollTo({ y, animated: false });
  }

  function check(): void {
    setShape({ ...shape, checked: true });
    play(chordPerformance(stringNotes(tuning.midi, frets)));
    if (faults?.wrongCourses.length) {
      bringIntoView([frets[faults.wrongCourses[0]]]);
    }
  }

  function showAnswer(): void {
    setShape({ chord, frets: answer.frets, checked: false });
    bringIntoView(answer.frets);
  }

  function next(): void {
    setShape({
      chord: anotherChord(chord, tuning, Math.random),
      frets: OPEN_FRETS,
      checked: false,
    });
    bringIntoView(OPEN_FRETS);
  }

  return (
    <Screen
      scrollRef={scroll}
      foot={
        <>
          <VerdictSpace>
            {checked ? (
              <Verdict
                right={solved}
                detail={describeShape(chord, faults, t, names)}
              />
            ) : (
              <Caption $centred>
                {t(
                  answer.frets.includes(MUTED)
                    ? 'chords.muteHint'
                    : 'chords.formHint',
                )}
              </Caption>
            )}
          </VerdictSpace>
          <View style={styles.actions}>
            <Button
              compact
              style={styles.action}
              label={t('chords.showShape')}
              onPress={showAnswer}
            />
            <Button
              main
              compact
              style={styles.action}
              label={t(solved ? 'common.next' : 'common.check')}
              onPress={solved ? next : check}
            />
            <Button
              iconOnly
              tone="outline"
              icon="chevron-right"
              label={t('chords.anotherChord')}
              onPress={next}
            />
          </View>
        </>
      }
    >
      <Neck
        tuning={tuning}
        fretCount={12}
        marks={shapeMarks(frets).map(mark =>
          checked && faults?.wrongCourses.includes(mark.course)
            ? wrongMark(mark)
            : { ...mark, tone: solved ? 'good' : 'accent' },
        )}
        onPress={position =>
          setShape({
            chord,
            frets: tapShape(shape, position, tuning),
            checked: false,
          })
        }
      />
    </Screen>
  );
}
