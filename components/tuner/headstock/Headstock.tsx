import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useLive, useLivePart, useService } from '../../../hooks/services';
import { useAppSelector } from '../../../hooks/store';
import { useNames } from '../../../hooks/useNames';
import { useSize } from '../../../hooks/useSize';
import { standing } from '../../../model/tuner/session';
import { StringTuner } from '../../../services/StringTuner';
import { selectSession, selectTuning } from '../../../slices/tuning';
import { LEAST_HEIGHT, headstockGeometry } from './geometry';
import { HeadstockDrawing, Strings } from './HeadstockDrawing';
import { Peg } from './Peg';
import { TickRipples } from './TickRipples';

const styles = StyleSheet.create({
  // Phones ignore flex-basis inside a scroll view. Clipped, or a ripple would make the page scroll.
  area: { flexGrow: 1, minHeight: LEAST_HEIGHT, overflow: 'hidden' },
});

interface Props {
  onSelect(string: number): void;
}

export const Headstock = memo(({ onSelect }: Props) => {
  const { leftHanded } = useTheme();
  const names = useNames();
  const tuning = useAppSelector(selectTuning);
  const session = useAppSelector(selectSession);
  const tuner = useService(StringTuner);
  const turn = useLivePart(tuner.advice, advice => advice.turn);
  const strum = useLive(tuner.strum);
  const [size, measured] = useSize();
  const head = useMemo(
    () => size && headstockGeometry(size, leftHanded),
    [size, leftHanded],
  );
  const notes = useMemo(
    () => tuning.midi.map((_, string) => names.string(tuning, string)),
    [names, tuning],
  );
  const { selected, tuned, marked, cents } = session;
  const offInStrum = (Array.isArray(strum) ? strum : [])
    .filter(({ verdict }) => verdict === 'off')
    .flatMap(({ strings }) => strings);

  return (
    <View style={styles.area} {...measured}>
      {head && (
        <>
          <HeadstockDrawing
            head={head}
            midi={tuning.midi}
            allInTune={standing(session) === 'allInTune'}
          />
          <Strings head={head} midi={tuning.midi} selected={selected} />
          {notes.map((note, string) => (
            <Peg
              key={string}
              head={head}
              string={string}
              note={note}
              selected={string === selected}
              tuned={tuned[string]}
              suspect={
                tuned[string] ? marked[string] : offInStrum.includes(string)
              }
              lastCents={cents[string]}
              turn={string === selected ? turn : undefined}
              onPress={onSelect}
            />
          ))}
          <TickRipples head={head} />
        </>
      )}
    </View>
  );
});
