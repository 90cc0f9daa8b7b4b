import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RHYTHMS } from '../../content/rhythmList';
import { isOwn, type Entry } from '../../content/songbook';
import { chartText, sharedText } from '../../formatters/songs';
import { useServices } from '../../hooks/services';
import { useAppDispatch } from '../../hooks/store';
import { useNames } from '../../hooks/useNames';
import type { OpenSong } from '../../hooks/useSong';
import { ownSongs } from '../../slices/lists';
import { noticeShown } from '../../slices/notice';
import { deleteOwnSong } from '../../slices/songs';
import { Button } from '../../widgets/Button';
import { DeleteButton } from '../../widgets/DeleteButton';

interface Props {
  entry: Entry;
  open: OpenSong;
  onDone(): void;
}

export function SongActions({
  entry,
  open: { song, settings },
  onDone,
}: Props): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { system } = useServices().ports;
  const { id, title, rhythmId, bpm } = song;
  const chart = (): string =>
    isOwn(entry) ? entry.chart : chartText(song, settings, names, t);

  function edit(): void {
    onDone();
    navigation.navigate('SongEditor', { songId: id });
  }

  function copy(): void {
    onDone();
    if (dispatch(ownSongs.hasRoom())) {
      navigation.navigate('SongEditor', {
        copied: { title, rhythmId, bpm, chart: chart() },
      });
    }
  }

  function share(): void {
    onDone();
    system
      .shareText(title, sharedText(song, chart(), RHYTHMS, t))
      .catch(() => dispatch(noticeShown('shareFailed')));
  }

  function remove(): void {
    navigation.goBack();
    dispatch(deleteOwnSong(id));
  }

  return (
    <>
      {isOwn(entry) && (
        <Button icon="pencil-outline" label={t('songs.edit')} onPress={edit} />
      )}
      <Button icon="content-copy" label={t('songs.copy')} onPress={copy} />
      <Button
        icon="share-variant-outline"
        label={t('songs.share')}
        onPress={share}
      />
      {isOwn(entry) && <DeleteButton name={title} onDelete={remove} />}
    </>
  );
}
