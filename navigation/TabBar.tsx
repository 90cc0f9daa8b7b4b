import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Lettering } from '../Primitives';
import { Icon } from '../widgets/Icon';
import { Touchable } from '../widgets/Touchable';
import { useHandler } from '../hooks/useLatest';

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

const TabButton = memo(
  ({
    index,
    chosen,
    onOpen,
  }: {
    index: number;
    chosen: boolean;
    onOpen(index: number): void;
  }) => {
    const { t } = useTranslation();
    const { name, icon } = TABS[index];
    const tone = chosen ? 'accent' : 'dim';
    return (
      <Tab
        role="tab"
        aria-selected={chosen}
        $chosen={chosen}
        onPress={() => onOpen(index)}
      >
        <Icon name={icon} tone={tone} size={26} />
        <Lettering $size={13} $tone={tone}>
          {t(`common.tabs.${name}`)}
        </Lettering>
      </Tab>
    );
  },
);

function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const open = useHandler((index: number) => {
    const { key, name } = state.routes[index];
    // A tap on the tab already in front takes its stack back to the top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  });
  return (
    <Bar role="tablist" style={{ paddingBottom: insets.bottom }}>
      {TABS.map(({ name }, i) => (
        <TabButton
          key={name}
          index={i}
          chosen={i === state.index}
          onOpen={open}
        />
      ))}
    </Bar>
  );
}

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}
