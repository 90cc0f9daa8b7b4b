import type { ReactElement } from 'react';
import type { ScreenProps } from '../routes';
import { Menu } from '../../widgets/Menu';

const TOOLS = {
  Metronome: 'metronome',
  Drone: 'sine-wave',
  Scales: 'stairs',
  KeyChords: 'view-grid-outline',
  Fifths: 'circle-double',
  Capo: 'swap-vertical',
  Recorder: 'microphone-outline',
  Overtones: 'waveform',
  StringHealth: 'calendar-clock-outline',
} as const;

export function ToolsScreen({
  navigation,
}: ScreenProps<'Tools'>): ReactElement {
  return <Menu icons={TOOLS} onOpen={name => navigation.navigate(name)} />;
}
