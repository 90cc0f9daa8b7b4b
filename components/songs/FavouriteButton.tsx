import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import type { Song } from '../../model/songs/song';
import { favourites } from '../../slices/lists';
import { Button } from '../../widgets/Button';

export function FavouriteButton({
  song: { id, title },
}: {
  song: Pick<Song, 'id' | 'title'>;
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const marked = useAppSelector(state =>
    state.favourites.some(({ songId }) => songId === id),
  );
  return (
    <Button
      bare
      iconOnly
      role="checkbox"
      aria-checked={marked}
      icon={marked ? 'star' : 'star-outline'}
      label={t('songs.favourite', { title })}
      onPress={() =>
        dispatch(
          marked
            ? favourites.removed(id)
            : favourites.saved({
                songId: id,
                addedAt: new Date().toISOString(),
              }),
        )
      }
    />
  );
}
