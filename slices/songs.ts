import { songOf } from '../content/songbook';
import type { OwnSong, SongPrefs } from '../model/records/songs';
import { writtenSettings } from '../model/songs/arrangement';
import { favourites, ownSongs, songPrefs } from './lists';
import type { AppState, AppThunk } from './store';

export function selectOwnSong(
  state: AppState,
  songId?: string,
): OwnSong | undefined {
  return state.ownSongs.find(({ id }) => id === songId);
}

export function selectSongPrefs(
  state: AppState,
  songId?: string,
): SongPrefs | undefined {
  return state.songPrefs.find(prefs => prefs.songId === songId);
}

/** A new capo line in the chart overrules the capo that the player had set. */
export function saveOwnSong(own: OwnSong): AppThunk<boolean> {
  return (dispatch, getState) => {
    const before = selectOwnSong(getState(), own.id);
    const prefs = selectSongPrefs(getState(), own.id);
    const saved = dispatch(ownSongs.saved(own));
    if (saved && before && prefs && songOf(before).capo !== songOf(own).capo) {
      const { transpose, capo } = writtenSettings(songOf(own));
      dispatch(songPrefs.saved({ ...prefs, transpose, capo }));
    }
    return saved;
  };
}

/** The star and settings go first, or a retired chart would come back for them. */
export function deleteOwnSong(songId: string): AppThunk {
  return dispatch => {
    for (const list of [favourites, songPrefs, ownSongs]) {
      dispatch(list.removed(songId));
    }
  };
}
