import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import {
  memo,
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { byId } from '../../content/byId';
import genres from '../../content/genres.json';
import { searchSongs } from '../../content/songSearch';
import { useAppSelector } from '../../hooks/store';
import type { Song } from '../../model/playback/song';
import { Column, Fill } from '../../Primitives';
import { EmptyState } from '../../widgets/EmptyState';
import { ListRow } from '../../widgets/ListRow';
import { useLanguage } from '../../hooks/useNames';
import { FavouriteButton } from './FavouriteButton';
import { SongFilters, type SongFilter } from './SongFilters';

const NO_FILTER: SongFilter = { query: '', genre: null, favouritesOnly: false };

const SongRow = memo(({ song }: { song: Song }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const genre = byId(genres, song.genre).name;
  return (
    <ListRow
      title={song.title}
      details={
        song.origin
          ? [
              `${genre} · ${song.origin.place[language]}`,
              t('songs.practiceChordsShort'),
            ]
          : [`${genre} · ${t('songs.study')}`]
      }
      action={<FavouriteButton song={song} />}
      onPress={() => navigation.navigate('Song', { songId: song.id })}
    />
  );
});

const renderRow = ({ item }: { item: Song }): ReactElement => (
  <SongRow song={item} />
);

export function SongListScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(NO_FILTER);
  const { query, genre, favouritesOnly } = useDeferredValue(filter);
  const favourites = useAppSelector(state =>
    favouritesOnly ? state.favourites : null,
  );
  const songs = useMemo(
    () =>
      searchSongs(query).filter(
        song =>
          (genre === null || song.genre === genre) &&
          (favourites?.some(({ songId }) => songId === song.id) ?? true),
      ),
    [query, genre, favourites],
  );
  const empty = favourites?.length === 0 ? 'noFavourites' : 'noMatch';

  return (
    <Fill>
      <SongFilters filter={filter} onChange={setFilter} />
      <Column>
        <FlashList
          data={songs}
          renderItem={renderRow}
          drawDistance={100}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <EmptyState
              icon={empty === 'noMatch' ? 'magnify' : 'star-outline'}
              title={t(`songs.${empty}.title`)}
              detail={t(`songs.${empty}.detail`)}
              action={{
                label: t('songs.showAll'),
                onPress: () => setFilter(NO_FILTER),
              }}
            />
          }
        />
      </Column>
    </Fill>
  );
}
