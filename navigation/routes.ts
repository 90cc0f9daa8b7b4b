import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  Tuner: undefined;
  Tunings: undefined;
  TuningEditor: { tuningId: string };
  Chromatic: undefined;
  PairCheck: undefined;
  Menu: undefined;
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
