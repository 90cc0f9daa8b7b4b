import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useNames } from '../../hooks/useNames';
import { sequence } from '../../model/range';
import { CHORD_TYPES, type Chord } from '../../model/theory/chords';
import { everydayNames } from '../../model/theory/spelling';
import { TOUCH_SIZE } from '../../Primitives';
import { List } from '../../widgets/List';
import { Touchable } from '../../widgets/Touchable';

const PICKERS = ['root', 'type'] as const;
const ROOTS = sequence(12).map(root => ({ root }));
const TYPES = CHORD_TYPES.map(type => ({ type }));

const MARGIN = 8;
const ROOT_COLUMNS = 6;

const styles = StyleSheet.create({
  // The pickers scroll only where the diagrams would have no room.
  pickers: { flexShrink: 1 },
  keys: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: MARGIN,
    paddingBottom: MARGIN,
  },
  key: {
    flexGrow: 1,
    justifyContent: 'center',
    height: TOUCH_SIZE,
    borderWidth: 1,
    borderRadius: 4,
  },
  name: {
    fontWeight: '500',
    fontVariant: ['lining-nums'],
    textAlign: 'center',
  },
});

interface KeyProps {
  part: Partial<Chord>;
  label: string;
  spoken?: string;
  checked: boolean;
  columns: number;
  fontSize: number;
  onPick(part: Partial<Chord>): void;
}

const Key = memo(
  ({ part, label, spoken, checked, columns, fontSize, onPick }: KeyProps) => {
    const theme = useTheme();
    return (
      <Touchable
        rapid
        role="radio"
        aria-checked={checked}
        aria-label={spoken}
        style={[
          styles.key,
          {
            width: `${99 / columns}%`,
            borderColor: theme.page,
            backgroundColor: theme[checked ? 'accent' : 'panel'],
          },
        ]}
        onPress={() => onPick(part)}
      >
        <Text
          allowFontScaling={false}
          style={[
            styles.name,
            { fontSize, color: theme[checked ? 'page' : 'text'] },
          ]}
        >
          {label}
        </Text>
      </Touchable>
    );
  },
);

export const ChordPickers = memo(
  ({ chord, onPick }: { chord: Chord; onPick: KeyProps['onPick'] }) => {
    const { t } = useTranslation();
    const names = useNames();
    const { width, fontScale } = useWindowDimensions();
    // Large text gets wider keys, in a third row of types.
    const fontSize = 15 * Math.min(fontScale, 1.2);
    const keyWidth = Math.max(TOUCH_SIZE, 3.2 * fontSize);
    const typeColumns = width - 2 * MARGIN >= 7 * keyWidth ? 7 : 5;
    const rows =
      ROOTS.length / ROOT_COLUMNS + Math.ceil(TYPES.length / typeColumns);
    const keys = {
      root: ROOTS.map(part => (
        <Key
          key={part.root}
          part={part}
          label={everydayNames(part.root).map(names.note).join('\n')}
          checked={part.root === chord.root}
          columns={ROOT_COLUMNS}
          fontSize={fontSize}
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
          columns={typeColumns}
          fontSize={fontSize}
          onPick={onPick}
        />
      )),
    };
    return (
      <View
        style={[styles.pickers, { height: rows * TOUCH_SIZE + 2 * MARGIN }]}
      >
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
