import {
  memo,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { genreOf, hasMelody, isOwn, type Entry } from '../../content/songbook';
import { SONGS } from '../../content/songs';
import { searchSongs } from '../../content/songSearch';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { useNames } from '../../hooks/useNames';
import { Column, Fill } from '../../Primitives';
import { ownSongs } from '../../slices/lists';
import { Button } from '../../widgets/Button';
import { EmptyState } from '../../widgets/EmptyState';
import { List } from '../../widgets/List';
import { Foot } from '../../widgets/Screen';
import type { ScreenProps } from '../routes';
import { SongFilters, type SongFilter } from './SongFilters';
import { SongRow } from './SongRow';

const NO_FILTER: SongFilter = {
  query: '',
  shelf: 'all',
  favouritesOnly: false,
};
const EMPTY_ICONS = {
  noFavourites: 'star-outline',
  noOwn: 'pencil-outline',
  noMatch: 'magnify',
} as const;

function isOnShelf(entry: Entry, shelf: string): boolean {
  return (
    shelf === 'all' ||
    (shelf === 'own' && isOwn(entry)) ||
    (shelf === 'melody' && hasMelody(entry)) ||
    shelf === genreOf(entry).id
  );
}

const Results = memo(
  ({
    filter,
    onChange,
  }: {
    filter: SongFilter;
    onChange(filter: SongFilter): void;
  }) => {
    const { t } = useTranslation();
    const names = useNames();
    const { query, shelf, favouritesOnly } = filter;
    // They change while the list is covered, so it can wait.
    const own = useDeferredValue(useAppSelector(state => state.ownSongs));
    const favourites = useAppSelector(state =>
      favouritesOnly ? state.favourites : null,
    );
    const entries = useMemo(() => [...[...own].reverse(), ...SONGS], [own]);
    const starred =
      favourites && new Set(favourites.map(({ songId }) => songId));
    const found = query === '' ? entries : searchSongs(entries, query);
    const shown = found.filter(
      entry => isOnShelf(entry, shelf) && (starred?.has(entry.id) ?? true),
    );
    const unmatched = shelf === 'own' && own.length === 0 ? 'noOwn' : 'noMatch';
    const empty = starred?.size === 0 ? 'noFavourites' : unmatched;
    return (
      <List
        data={shown}
        subject={JSON.stringify([filter, own.length])}
        renderItem={({ item }) => <SongRow entry={item} names={names} />}
        keyboardDismissMode="on-drag"
        ListEmptyComponent={
          <EmptyState
            icon={EMPTY_ICONS[empty]}
            title={t(`songs.${empty}.title`)}
            detail={t(`songs.${empty}.detail`)}
            action={{
              label: t('songs.showAll'),
              onPress: () => onChange(NO_FILTER),
            }}
          />
        }
      />
    );
  },
);

export function SongListScreen({
  navigation,
}: ScreenProps<'SongList'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [filter, setFilter] = useState(NO_FILTER);
  return (
    <Fill>
      <SongFilters filter={filter} onChange={setFilter} />
      <Column>
        <Results filter={useDeferredValue(filter)} onChange={setFilter} />
        <Foot>
          <Button
            main
            icon="plus"
            label={t('songs.new')}
            onPress={() =>
              dispatch(ownSongs.hasRoom()) &&
              navigation.navigate('SongEditor', {})
            }
          />
        </Foot>
      </Column>
    </Fill>
  );
}
