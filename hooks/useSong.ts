import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { chordNamesOf, type ChordNames } from '../formatters/songs';
import type { Entry } from '../content/songbook';
import { SONGS } from '../content/songs';
import type { SongSettings } from '../model/records/songs';
import {
  shapesOf,
  voicingsOf,
  writtenSettings,
  type Shapes,
  type Voicing,
} from '../model/songs/arrangement';
import type { Song } from '../model/songs/song';
import { ScreenAwake } from '../services/ScreenAwake';
import { songPrefs } from '../slices/lists';
import { selectOwnSong, selectSongPrefs } from '../slices/songs';
import { useService } from './services';
import { useAppDispatch, useAppSelector } from './store';
import { useNames } from './useNames';
import { usePlayingTuning } from './useTuning';

export interface OpenSong extends Shapes {
  song: Song;
  settings: SongSettings;
  chordNames: ChordNames;
  voicings: Map<string, Voicing>;
  change(changed: Partial<SongSettings>): void;
}

/** Undefined once it has been deleted. */
export function useEntry(songId?: string): Entry | undefined {
  const own = useAppSelector(state => selectOwnSong(state, songId));
  return own ?? SONGS.find(({ id }) => id === songId);
}

export function useSavedSettings(song: Song): SongSettings {
  return (
    useAppSelector(state => selectSongPrefs(state, song.id)) ??
    writtenSettings(song)
  );
}

/** A song to play from, which keeps the screen awake. A lesson's settings, and changes to them, are never saved. */
export function useOpenSong(song: Song, fromLesson?: SongSettings): OpenSong {
  const dispatch = useAppDispatch();
  const names = useNames();
  const tuning = usePlayingTuning();
  const awake = useService(ScreenAwake);
  const saved = useSavedSettings(song);
  const [unsaved, setUnsaved] = useState(fromLesson);
  const settings = unsaved ?? saved;
  const { transpose, capo, grips } = settings;
  const shapes = useMemo(
    () => shapesOf(song, { transpose, capo }),
    [song, transpose, capo],
  );

  useFocusEffect(
    useCallback(() => {
      const holder = {};
      awake.set(holder, true);
      return () => awake.set(holder, false);
    }, [awake]),
  );

  return {
    ...shapes,
    song,
    settings,
    chordNames: useMemo(() => chordNamesOf(shapes, names), [shapes, names]),
    voicings: useMemo(
      () => voicingsOf(shapes.shapes, { capo, grips }, tuning),
      [shapes, capo, grips, tuning],
    ),
    change: changed =>
      unsaved
        ? setUnsaved({ ...settings, ...changed })
        : dispatch(
            songPrefs.saved({ ...settings, ...changed, songId: song.id }),
          ),
  };
}
