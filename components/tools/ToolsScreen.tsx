import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../widgets/ListRow';
import { Screen } from '../../widgets/Screen';
import type { ScreenProps } from '../routes';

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
  const { t } = useTranslation();
  return (
    <Screen flush>
      {(Object.keys(TOOLS) as (keyof typeof TOOLS)[]).map(name => (
        <ListRow
          key={name}
          icon={TOOLS[name]}
          title={t(`screens.${name}`)}
          details={[t(`menu.${name}`)]}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </Screen>
  );
}
