import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Loop } from '../model/playback/song';
import type { OwnSong, SongSettings } from '../model/records/songs';
import type { Chord } from '../model/theory/chords';
import type { Meter } from '../model/theory/meter';
import type { ScaleType } from '../model/theory/scales';
import type { Fingering } from '../model/theory/neck';

export type Routes = {
  Tuner: undefined;
  Tunings: undefined;
  TuningEditor: { tuningId: string };
  Chromatic: undefined;
  Courses: undefined;
  Course: { courseId: string };
  Lesson: { lessonId: string };
  Drills: undefined;
  Drill: { drillId: string; rhythmId?: string; bpm?: number; chords?: Chord[] };
  TapDelay: undefined;
  SongList: undefined;
  /** With a lesson's transpose or tempo, the player's own settings are neither used nor changed. */
  Song: { songId: string; transpose?: number; tempoPct?: number };
  Stand: { songId: string; loop: Loop | null; fromLesson?: SongSettings };
  /** With neither, a new song. */
  SongEditor: { songId?: string; copied?: Omit<OwnSong, 'id'> };
  Menu: undefined;
  Chords: Chord | undefined;
  ChordCheck: { chord: Chord; fingering: Fingering };
  Fingering: Chord & { shape: number };
  ShapeDrill: Chord;
  Simulation: undefined;
  Tools: undefined;
  Metronome: { bpm?: number; meter?: Meter } | undefined;
  Drone: { root: number } | undefined;
  Scales: { root: number; type: ScaleType } | undefined;
  KeyChords: undefined;
  Fifths: undefined;
  Capo: { capo: number } | undefined;
  Recorder: { bpm?: number; meter?: Meter } | undefined;
  Overtones: undefined;
  StringHealth: undefined;
  StringChange: { changeId?: string };
  Settings: undefined;
  About: undefined;
};

export type RouteName = keyof Routes;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
