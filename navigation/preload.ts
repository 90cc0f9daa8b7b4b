import { GestureDetector } from 'react-native-gesture-handler';
import { ChartLine } from '../components/songs/chart/ChartLine';
import { LESSONS } from '../content/lessons';
import { readSong } from '../content/songbook';
import { SONGS } from '../content/songs';
import { gripsOf } from '../model/theory/grips';
import { Listening } from '../services/Listening';
import type { Services } from '../services/Services';
import { StringTuner } from '../services/StringTuner';
import { loadList } from '../widgets/List';
import { SCREENS } from './screens';

const PAUSE_MS = 50;
/** About as many of the player's own as head the song list. */
const SONGS_IN_VIEW = 8;

/** Metro evaluates an import where it is first used. These are the largest. */
const LARGE_MODULES = [
  loadList,
  () => LESSONS,
  () => SONGS,
  () => gripsOf,
  () => ChartLine,
  () => GestureDetector,
];

function isTuning(services: Services): boolean {
  return (
    services.get(Listening).status.get() === 'starting' ||
    services.get(StringTuner).readout.get() !== null
  );
}

/** Does what the screens' first openings would have to, a piece at a time, while the needle is idle. Returns how to stop. */
export function preloadScreens(services: Services): () => void {
  const newest = services.store.getState().ownSongs.slice(-SONGS_IN_VIEW);
  const waiting = [
    ...LARGE_MODULES,
    ...Object.values(SCREENS),
    ...newest.map(own => () => readSong(own)),
  ];
  const timer = setInterval(() => {
    if (waiting.length === 0) {
      clearInterval(timer);
    } else if (!isTuning(services)) {
      waiting.shift()!();
    }
  }, PAUSE_MS);
  return () => clearInterval(timer);
}
