import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listChordNotes } from '../../formatters/answers';
import { useNames } from '../../hooks/useNames';
import { usePlayingTuning, useTuningCaption } from '../../hooks/useTuning';
import type { Chord } from '../../model/theory/chords';
import { gripsOf } from '../../model/theory/grips';
import { Caption, Column, Title } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { CheckChordButton } from '../../widgets/CheckChordButton';
import type { ScreenProps } from '../routes';
import { ChordPickers } from './ChordPickers';
import { ChordShapes } from './ChordShapes';

const FIRST_CHORD: Chord = { root: 0, type: 'major' };

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 16,
    paddingHorizontal: 8,
    paddingTop: 4,
  },
  name: { flexShrink: 0 },
  actions: { flexDirection: 'row', gap: 8, padding: 8 },
  action: { flex: 1 },
});

export function ChordsScreen({
  route,
  navigation,
}: ScreenProps<'Chords'>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const [{ chord, shape }, setShown] = useState({
    chord: route.params ?? FIRST_CHORD,
    shape: 0,
  });
  const pick = useCallback(
    (part: Partial<Chord>) =>
      setShown(shown => ({ chord: { ...shown.chord, ...part }, shape: 0 })),
    [],
  );
  const name = names.chord(chord);
  const grips = gripsOf(chord, usePlayingTuning());
  // Another tuning may have fewer shapes for this chord.
  const chosen = shape < grips.length ? shape : 0;

  return (
    <Column>
      <View style={styles.facts}>
        <Title style={styles.name} maxFontSizeMultiplier={1.3}>
          {name}
        </Title>
        <Caption numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {listChordNotes(chord, names)} · {useTuningCaption()}
        </Caption>
      </View>
      <ChordShapes
        name={name}
        grips={grips}
        chosen={chosen}
        onChoose={other => setShown({ chord, shape: other })}
      />
      {grips.length > 0 && (
        <View style={styles.actions}>
          <Button
            compact
            style={styles.action}
            label={t('chords.fingers')}
            aria-label={t('chords.fingersOf', { shape: chosen + 1 })}
            onPress={() =>
              navigation.navigate('Fingering', { ...chord, shape: chosen })
            }
          />
          <Button
            compact
            style={styles.action}
            label={t('screens.ShapeDrill')}
            onPress={() => navigation.navigate('ShapeDrill', chord)}
          />
          <CheckChordButton
            main
            style={styles.action}
            chord={chord}
            fingering={grips[chosen]}
          />
        </View>
      )}
      <ChordPickers chord={chord} onPick={pick} />
    </Column>
  );
}
