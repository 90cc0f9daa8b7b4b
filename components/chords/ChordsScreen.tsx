import { FlashList } from '@shopify/flash-list';
import {
  memo,
  useState,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { useTuningCaption } from '../../hooks/useTuning';
import { sequence } from '../../model/range';
import {
  CHORD_TYPES,
  type Chord,
  type ChordType,
} from '../../model/theory/chords';
import { spellPlainly } from '../../model/theory/spelling';
import type { ScreenProps } from '../routes';
import { Caption, Column, Heading } from '../../Primitives';
import { Button, OptionButton } from '../../widgets/Button';
import { useNames } from '../../hooks/useNames';
import { ChordShapes } from './ChordShapes';

type Item =
  { heading: 'root' | 'type' } | { root: number } | { type: ChordType };

const COLUMNS = 4;
const ITEMS: Item[] = [
  { heading: 'root' },
  ...sequence(12).map(root => ({ root })),
  { heading: 'type' },
  ...CHORD_TYPES.map(type => ({ type })),
];

const Cell = styled.View`
  padding: 4px;
`;

const styles = StyleSheet.create({ list: { padding: 12 } });

function spanHeadings(layout: { span?: number }, item: Item): void {
  layout.span = 'heading' in item ? COLUMNS : 1;
}

interface PickerProps {
  item: Item;
  checked: boolean;
  setChord: Dispatch<SetStateAction<Chord>>;
}

const PickerItem = memo(({ item, checked, setChord }: PickerProps) => {
  const { t } = useTranslation();
  const names = useNames();
  const choice = {
    checked,
    onPress: () => setChord(chord => ({ ...chord, ...item })),
  };
  return (
    <Cell>
      {'heading' in item && <Heading>{t(`music.${item.heading}`)}</Heading>}
      {'root' in item && (
        <OptionButton {...choice} label={names.note(spellPlainly(item.root))} />
      )}
      {'type' in item && (
        <OptionButton
          {...choice}
          compact
          label={t(`music.types.${item.type}.short`)}
          aria-label={t(`music.types.${item.type}.name`)}
        />
      )}
    </Cell>
  );
});

export function ChordsScreen({
  navigation,
}: ScreenProps<'Chords'>): ReactElement {
  const { t } = useTranslation();
  const [chord, setChord] = useState<Chord>({ root: 0, type: 'major' });
  const tuningCaption = useTuningCaption();
  return (
    <Column>
      <ChordShapes chord={chord} />
      <FlashList
        data={ITEMS}
        numColumns={COLUMNS}
        overrideItemLayout={spanHeadings}
        contentContainerStyle={styles.list}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <PickerItem
            item={item}
            setChord={setChord}
            checked={
              ('root' in item && item.root === chord.root) ||
              ('type' in item && item.type === chord.type)
            }
          />
        )}
        ListHeaderComponent={<Caption $centred>{tuningCaption}</Caption>}
        ListFooterComponent={
          <Cell>
            <Button
              icon="gesture-tap"
              label={t('screens.ShapeDrill')}
              onPress={() => navigation.navigate('ShapeDrill', chord)}
            />
          </Cell>
        }
      />
    </Column>
  );
}
