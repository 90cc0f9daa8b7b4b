import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useSetting } from '../../hooks/store';
import { CONTENT_WIDTH, Lettering, TOUCH_SIZE } from '../../Primitives';
import { Icon, type IconName } from '../../widgets/Icon';
import { Touchable } from '../../widgets/Touchable';

export const ToolLine = styled.View`
  flex-direction: row;
  width: 100%;
  max-width: ${CONTENT_WIDTH}px;
`;

const ToolFrame = styled(Touchable)<{ $on: boolean }>`
  width: 20%;
  align-items: center;
  justify-content: center;
  min-height: ${TOUCH_SIZE}px;
  background-color: ${({ theme, $on }) => ($on ? theme.accent : theme.panel)};
`;

interface ToolProps {
  name: 'reset' | 'tone' | 'follow' | 'trace' | 'chromatic';
  icon: IconName;
  on?: boolean;
  onPress(): void;
}

export function Tool({ name, icon, on, onPress }: ToolProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ToolFrame
      role={on === undefined ? 'button' : 'switch'}
      aria-checked={on}
      aria-label={t(`tuner.tools.${name}.name`)}
      $on={Boolean(on)}
      onPress={onPress}
    >
      <Icon name={icon} size={24} tone={on ? 'page' : 'accent'} />
      <Lettering $size={12} $tone={on ? 'page' : 'text'}>
        {t(`tuner.tools.${name}.short`)}
      </Lettering>
    </ToolFrame>
  );
}

interface Props {
  tonePlaying: boolean;
  onToggleTone(): void;
}

export const TunerTools = memo(({ tonePlaying, onToggleTone }: Props) => {
  const navigation = useNavigation();
  const [follow, setFollow] = useSetting('followPluck');
  const [trace, setTrace] = useSetting('pitchTrace');
  return (
    <ToolLine>
      <Tool
        name="tone"
        icon="volume-high"
        on={tonePlaying}
        onPress={onToggleTone}
      />
      <Tool
        name="follow"
        icon="ear-hearing"
        on={follow}
        onPress={() => setFollow(!follow)}
      />
      <Tool
        name="trace"
        icon="chart-line-variant"
        on={trace}
        onPress={() => setTrace(!trace)}
      />
      <Tool
        name="chromatic"
        icon="piano"
        onPress={() => navigation.navigate('Chromatic')}
      />
    </ToolLine>
  );
});
