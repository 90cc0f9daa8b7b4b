import type { ComponentType } from 'react';
import { ChordCheckScreen } from '../components/chords/ChordCheckScreen';
import { ChordsScreen } from '../components/chords/ChordsScreen';
import { FingeringScreen } from '../components/chords/FingeringScreen';
import { ShapeDrillScreen } from '../components/chords/ShapeDrillScreen';
import { CourseScreen } from '../components/learn/CourseScreen';
import { CoursesScreen } from '../components/learn/CoursesScreen';
import { LessonScreen } from '../components/learn/LessonScreen';
import { AboutScreen } from '../components/more/AboutScreen';
import { MoreScreen } from '../components/more/MoreScreen';
import { SettingsScreen } from '../components/more/SettingsScreen';
import { DrillScreen } from '../components/practice/DrillScreen';
import { DrillsScreen } from '../components/practice/DrillsScreen';
import { TapDelayScreen } from '../components/practice/TapDelayScreen';
import { RecorderScreen } from '../components/recorder/RecorderScreen';
import { SimulationScreen } from '../components/simulation/SimulationScreen';
import { SongEditorScreen } from '../components/songs/editor/SongEditorScreen';
import { SongListScreen } from '../components/songs/SongListScreen';
import { SongScreen } from '../components/songs/SongScreen';
import { StandScreen } from '../components/songs/StandScreen';
import { CapoScreen } from '../components/tools/CapoScreen';
import { DroneScreen } from '../components/tools/DroneScreen';
import { FifthsScreen } from '../components/tools/FifthsScreen';
import { KeyChordsScreen } from '../components/tools/KeyChordsScreen';
import { MetronomeScreen } from '../components/tools/MetronomeScreen';
import { OvertonesScreen } from '../components/tools/OvertonesScreen';
import { ScalesScreen } from '../components/tools/ScalesScreen';
import { StringChangeScreen } from '../components/tools/StringChangeScreen';
import { StringHealthScreen } from '../components/tools/StringHealthScreen';
import { ToolsScreen } from '../components/tools/ToolsScreen';
import { ChromaticScreen } from '../components/tuner/ChromaticScreen';
import { TunerScreen } from '../components/tuner/TunerScreen';
import { TuningEditorScreen } from '../components/tuner/TuningEditorScreen';
import { TuningsScreen } from '../components/tuner/TuningsScreen';
import type { RouteName, ScreenProps } from '../components/routes';

/** Metro evaluates an import where it is first used, so each screen loads when it is opened. */
export const SCREENS: {
  [Name in RouteName]: () => ComponentType<ScreenProps<Name>>;
} = {
  Tuner: () => TunerScreen,
  Tunings: () => TuningsScreen,
  TuningEditor: () => TuningEditorScreen,
  Chromatic: () => ChromaticScreen,
  Courses: () => CoursesScreen,
  Course: () => CourseScreen,
  Lesson: () => LessonScreen,
  Drills: () => DrillsScreen,
  Drill: () => DrillScreen,
  TapDelay: () => TapDelayScreen,
  SongList: () => SongListScreen,
  Song: () => SongScreen,
  Stand: () => StandScreen,
  SongEditor: () => SongEditorScreen,
  Menu: () => MoreScreen,
  Chords: () => ChordsScreen,
  ChordCheck: () => ChordCheckScreen,
  Fingering: () => FingeringScreen,
  ShapeDrill: () => ShapeDrillScreen,
  Simulation: () => SimulationScreen,
  Tools: () => ToolsScreen,
  Metronome: () => MetronomeScreen,
  Drone: () => DroneScreen,
  Scales: () => ScalesScreen,
  KeyChords: () => KeyChordsScreen,
  Fifths: () => FifthsScreen,
  Capo: () => CapoScreen,
  Recorder: () => RecorderScreen,
  Overtones: () => OvertonesScreen,
  StringHealth: () => StringHealthScreen,
  StringChange: () => StringChangeScreen,
  Settings: () => SettingsScreen,
  About: () => AboutScreen,
};
