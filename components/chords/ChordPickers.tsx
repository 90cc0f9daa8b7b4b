import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useNames } from '../../hooks/useNames';
import { sequence } from '../../model/range';
import { CHORD_TYPES, type Chord } from '../../model/theory/chords';
import { spellPlainly } from '../../model/theory/spelling';
import { TOUCH_SIZE } from '../../Primitives';
import { List } from '../../widgets/List';
import { Touchable } from '../../widgets/Touchable';

const PICKERS = ['root', 'type'] as const;
const ROOTS = sequence(12).map(root => ({ root }));
const TYPES = CHORD_TYPES.map(type => ({ type }));

const GAP = 2;
const MARGIN = 8;

const styles = StyleSheet.create({
  // Two rows of roots and three of types. They scroll only where the diagrams would have no room.
  pickers: { flexShrink: 1, height: 5 * TOUCH_SIZE + 3 * GAP + 2 * MARGIN },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GAP,
    paddingHorizontal: MARGIN,
    paddingBottom: MARGIN,
  },
  key: {
    flexGrow: 1,
    justifyContent: 'center',
    height: TOUCH_SIZE,
    borderRadius: 4,
  },
  root: { width: '15%' },
  type: { width: '18%' },
  rootName: { fontSize: 18, fontWeight: '500', textAlign: 'center' },
  typeName: { fontSize: 16, fontWeight: '500', textAlign: 'center' },
});

interface KeyProps {
  part: Partial<Chord>;
  label: string;
  spoken?: string;
  checked: boolean;
  onPick(part: Partial<Chord>): void;
}

const Key = memo(({ part, label, spoken, checked, onPick }: KeyProps) => {
  const theme = useTheme();
  const picker = 'root' in part ? 'root' : 'type';
  return (
    <Touchable
      rapid
      role="radio"
      aria-checked={checked}
      aria-label={spoken}
      style={[
        styles.key,
        styles[picker],
        { backgroundColor: theme[checked ? 'accent' : 'panel'] },
      ]}
      onPress={() => onPick(part)}
    >
      <Text
        maxFontSizeMultiplier={1.3}
        style={[
          styles[`${picker}Name`],
          { color: theme[checked ? 'page' : 'text'] },
        ]}
      >
        {label}
      </Text>
    </Touchable>
  );
});

export const ChordPickers = memo(
  ({ chord, onPick }: { chord: Chord; onPick: KeyProps['onPick'] }) => {
    const { t } = useTranslation();
    const names = useNames();
    const keys = {
      root: ROOTS.map(part => (
        <Key
          key={part.root}
          part={part}
          label={names.note(spellPlainly(part.root))}
          checked={part.root === chord.root}
          onPick={onPick}
        />
      )),
      type: TYPES.map(part => (
        <Key
          key={part.type}
          part={part}
          label={t(`music.types.${part.type}.short`)}
          spoken={t(`music.types.${part.type}.name`)}
          checked={part.type === chord.type}
          onPick={onPick}
        />
      )),
    };
    return (
      <View style={styles.pickers}>
        <List
          data={PICKERS}
          renderItem={({ item }): ReactElement => (
            <View
              role="radiogroup"
              aria-label={t(`music.${item}`)}
              collapsable={false}
              style={styles.keys}
            >
              {keys[item]}
            </View>
          )}
        />
      </View>
    );
  },
);
