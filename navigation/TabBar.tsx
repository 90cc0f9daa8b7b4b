import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Lettering } from '../Primitives';
import { Icon } from '../widgets/Icon';
import { Touchable } from '../widgets/Touchable';

export const TABS = [
  { name: 'tune', icon: 'speedometer', first: 'Tuner' },
  { name: 'learn', icon: 'school-outline', first: 'Courses' },
  { name: 'practice', icon: 'target', first: 'Drills' },
  { name: 'songs', icon: 'music', first: 'SongList' },
  { name: 'more', icon: 'dots-horizontal', first: 'Menu' },
] as const;

const Bar = styled.View`
  flex-direction: row;
  justify-content: center;
  background-color: ${({ theme }) => theme.panel};
`;

const Tab = styled(Touchable)<{ $chosen: boolean }>`
  flex: 1;
  align-items: center;
  justify-content: center;
  max-width: 144px;
  height: 56px;
  border-top-width: 3px;
  border-color: ${({ theme, $chosen }) => ($chosen ? theme.accent : theme.panel)};
`;

function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Bar role="tablist" style={{ paddingBottom: insets.bottom }}>
      {TABS.map(({ name, icon }, i) => {
        const chosen = i === state.index;
        const open = (): void => {
          // A tap on the tab already in front takes its stack back to the top.
          navigation.emit({
            type: 'tabPress',
            target: state.routes[i].key,
            canPreventDefault: true,
          });
          navigation.navigate(name);
        };
        return (
          <Tab
            key={name}
            role="tab"
            aria-selected={chosen}
            $chosen={chosen}
            onPress={open}
          >
            <Icon name={icon} tone={chosen ? 'accent' : 'dim'} size={26} />
            <Lettering $size={13} $tone={chosen ? 'accent' : 'dim'}>
              {t(`common.tabs.${name}`)}
            </Lettering>
          </Tab>
        );
      })}
    </Bar>
  );
}

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}
