import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Chord } from '../model/theory/chords';

export type Routes = {
  Tuner: undefined;
  Tunings: undefined;
  TuningEditor: { tuningId: string };
  Chromatic: undefined;
  PairCheck: undefined;
  SongList: undefined;
  Song: { songId: string };
  Menu: undefined;
  Chords: undefined;
  Fingering: Chord & { shape: number };
  ShapeDrill: Chord;
  Simulation: undefined;
  Settings: undefined;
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
