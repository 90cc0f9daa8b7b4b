import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Chord } from '../model/theory/chords';

export type Routes = {
  Tuner: undefined;
  Tunings: undefined;
  TuningEditor: { tuningId: string };
  Chromatic: undefined;
  Courses: undefined;
  Course: { courseId: string };
  Lesson: { lessonId: string };
  Drills: undefined;
  Drill: { drillId: string; rhythmId?: string; bpm?: number };
  TapDelay: undefined;
  SongList: undefined;
  /** A lesson's transpose and tempo apply until the player has set the song's own. */
  Song: { songId: string; transpose?: number; tempoPct?: number };
  Menu: undefined;
  Chords: undefined;
  Fingering: Chord & { shape: number };
  ShapeDrill: Chord;
  Simulation: undefined;
  Tools: undefined;
  Metronome: undefined;
  Drone: { root: number } | undefined;
  Scales: undefined;
  KeyChords: undefined;
  Fifths: undefined;
  Capo: undefined;
  Recorder: undefined;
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
