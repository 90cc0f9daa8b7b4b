import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { clockTime } from '../../formatters/time';
import { useLive, useLivePart, useService } from '../../hooks/services';
import { useSetting } from '../../hooks/store';
import { useNames } from '../../hooks/useNames';
import type { ToolName } from '../../model/playback/together';
import { CONTENT_WIDTH, Lettering, TOUCH_SIZE } from '../../Primitives';
import { Recorder } from '../../services/recorder/Recorder';
import { RunningTools } from '../../services/RunningTools';
import { Drone } from '../../services/sound/Drone';
import { Icon } from '../../widgets/Icon';
import { Touchable } from '../../widgets/Touchable';

const Bar = styled.View`
  flex-direction: row;
  justify-content: center;
  border-color: ${({ theme }) => theme.page};
  border-bottom-width: 2px;
  background-color: ${({ theme }) => theme.panel};
`;

const Slot = styled.View<{ $first: boolean }>`
  flex-grow: 1;
  max-width: ${CONTENT_WIDTH}px;
  border-color: ${({ theme }) => theme.page};
  border-left-width: ${({ $first }) => ($first ? 0 : 2)}px;
`;

const Opener = styled(Touchable)<{ $inset: number }>`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  height: ${TOUCH_SIZE}px;
  padding: 0 32px 0 ${({ $inset }) => $inset}px;
`;

const Words = styled.View`
  align-items: flex-start;
  min-width: 40px;
`;

const Stopper = styled(Touchable)<{ $inset: number }>`
  position: absolute;
  right: 0;
  align-items: flex-end;
  justify-content: center;
  min-width: ${TOUCH_SIZE}px;
  height: ${TOUCH_SIZE}px;
  padding-right: ${({ $inset }) => $inset - 4}px;
`;

function Tempo(): string {
  const [{ bpm }] = useSetting('metronome');
  return useTranslation().t('music.bpm', { bpm });
}

function DroneNote(): string {
  return useNames().pitch(useLive(useService(Drone).midi) ?? 0);
}

function TakeLength(): string {
  return useLivePart(useService(Recorder).progress, now =>
    clockTime(Math.floor(now?.seconds ?? 0)),
  );
}

const LOOKS = {
  metronome: { screen: 'Metronome', icon: 'metronome', Detail: Tempo },
  drone: { screen: 'Drone', icon: 'sine-wave', Detail: DroneNote },
  recording: { screen: 'Recorder', icon: 'microphone', Detail: TakeLength },
} as const;

function RunningTool({
  name,
  first,
  crowded,
}: {
  name: ToolName;
  first: boolean;
  crowded: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tools = useService(RunningTools);
  const { screen, icon, Detail } = LOOKS[name];
  const inset = crowded ? 8 : 12;
  return (
    <Slot $first={first}>
      <Opener $inset={inset} onPress={() => navigation.navigate(screen)}>
        {!crowded && <Icon name={icon} tone="accent" size={24} />}
        <Words>
          <Lettering $size={12} $tone="dim">
            {t(`tools.running.${name}.name`)}
          </Lettering>
          <Lettering $size={16}>
            <Detail />
          </Lettering>
        </Words>
      </Opener>
      <Stopper
        $inset={inset}
        aria-label={t(`tools.running.${name}.stop`)}
        onPress={() => tools.stop(name)}
      >
        <Icon name="stop" tone="accent" />
      </Stopper>
    </Slot>
  );
}

/** Names, opens and stops each tool that is going on behind the screen in front. */
export function RunningBar(): ReactElement | null {
  const tools = useService(RunningTools);
  const onScreen = useLive(tools.onScreen);
  const names = useLive(tools.names).filter(name =>
    onScreen.every(shown => shown.name !== name),
  );
  return names.length === 0 ? null : (
    <Bar testID="running">
      {names.map((name, i) => (
        <RunningTool
          key={name}
          name={name}
          first={i === 0}
          crowded={names.length > 2}
        />
      ))}
    </Bar>
  );
}
