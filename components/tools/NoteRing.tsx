import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import { useNames } from '../../hooks/useNames';
import { sequence } from '../../model/range';
import { spellPlainly } from '../../model/theory/spelling';
import { Lettering, Overlay } from '../../Primitives';
import { Touchable } from '../../widgets/Touchable';
import { pointOnRing } from './ring';

/** As shares of the ring's size. */
const NOTE = 0.19;
const MIDDLE = 0.54;

const styles = StyleSheet.create({
  note: { position: 'absolute', justifyContent: 'center', borderWidth: 2 },
});

const Middle = styled(Overlay)<{ $lit: boolean }>`
  border: 2px solid ${({ theme }) => theme.accent};
  background-color: ${({ theme, $lit }) => theme[$lit ? 'accent' : 'page']};
`;

const disc = ([x, y]: [number, number], diameter: number): object => ({
  left: x - diameter / 2,
  top: y - diameter / 2,
  width: diameter,
  height: diameter,
  borderRadius: diameter / 2,
});

interface Props {
  label: string;
  size: number;
  pitch: number;
  /** Fills the middle. */
  sounding: boolean;
  onChange(pitch: number): void;
}

/** The twelve notes round a dial, like a pitch pipe's, with the children in its middle. */
export function NoteRing({
  label,
  size,
  pitch,
  sounding,
  onChange,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const theme = useTheme();
  const names = useNames();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      collapsable={false}
      style={{ width: size, height: size }}
    >
      <Middle
        $lit={sounding}
        style={disc(pointOnRing(size, 0, 0), MIDDLE * size)}
      >
        {children}
      </Middle>
      {sequence(12).map(each => {
        const chosen = each === pitch;
        return (
          <Touchable
            key={each}
            role="radio"
            aria-checked={chosen}
            style={[
              styles.note,
              disc(pointOnRing(size, each, (1 - NOTE) / 2), NOTE * size),
              {
                borderColor: chosen ? theme.accent : theme.outline,
                backgroundColor: chosen ? theme.accent : theme.page,
              },
            ]}
            onPress={() => onChange(each)}
          >
            <Lettering $size={size / 16} $tone={chosen ? 'page' : 'text'}>
              {names.note(spellPlainly(each))}
            </Lettering>
          </Touchable>
        );
      })}
    </View>
  );
}
