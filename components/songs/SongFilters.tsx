import {
  memo,
  type Dispatch,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import genres from '../../content/genres.json';
import { TOUCH_SIZE } from '../../Primitives';
import { OptionButton } from '../../widgets/Button';
import { Icon } from '../../widgets/Icon';
import { Chip, Chips } from './Chips';

/** The shelves that are not genres. */
const SHELVES = ['all', 'own', 'melody'] as const;

export interface SongFilter {
  query: string;
  /** One of `SHELVES`, or a genre's id. */
  shelf: string;
  favouritesOnly: boolean;
}

interface Props {
  filter: SongFilter;
  onChange: Dispatch<SetStateAction<SongFilter>>;
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingTop: 4,
    paddingBottom: 8,
  },
  search: { flex: 1, minWidth: 0, minHeight: TOUCH_SIZE, fontSize: 20 },
});

const Shelf = memo(
  ({
    shelf,
    onChange,
    ...chip
  }: Pick<Props, 'onChange'> & {
    shelf: string;
    label: string;
    checked: boolean;
  }) => (
    <Chip
      {...chip}
      onPress={() => onChange(filter => ({ ...filter, shelf }))}
    />
  ),
);

export function SongFilters({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const shelves = [
    ...SHELVES.map(id => ({ id, name: t(`songs.shelves.${id}`) })),
    ...genres,
  ];
  return (
    <View style={{ backgroundColor: theme.panel }}>
      <View style={styles.line}>
        <Icon name="magnify" tone="dim" />
        <TextInput
          aria-label={t('songs.search')}
          placeholder={t('songs.search')}
          placeholderTextColor={theme.dim}
          keyboardAppearance={theme.mode}
          autoCorrect={false}
          enterKeyHint="search"
          style={[styles.search, { color: theme.text }]}
          value={filter.query}
          onChangeText={query => onChange(now => ({ ...now, query }))}
        />
        <OptionButton
          iconOnly
          role="switch"
          icon="star"
          label={t('songs.favouritesOnly')}
          checked={filter.favouritesOnly}
          onPress={() =>
            onChange(now => ({ ...now, favouritesOnly: !now.favouritesOnly }))
          }
        />
      </View>
      <Chips label={t('songs.genre')}>
        {shelves.map(({ id, name }) => (
          <Shelf
            key={id}
            shelf={id}
            label={name}
            checked={id === filter.shelf}
            onChange={onChange}
          />
        ))}
      </Chips>
    </View>
  );
}
