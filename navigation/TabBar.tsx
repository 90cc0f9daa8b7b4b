import {
  BottomTabBar,
  type BottomTabBarButtonProps,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import styled from 'styled-components/native';
import { RunningBar } from '../components/tools/RunningBar';
import { Touchable } from '../widgets/Touchable';

const HEIGHT = 53;
/** A phone on its side is lower than this, and a tablet never is. */
const ROOMY_HEIGHT = 480;

const Tab = styled(Touchable)`
  flex: 1;
  align-items: center;
  justify-content: center;
  border-top-width: 3px;
  border-color: ${({ theme, 'aria-selected': chosen }) => (chosen ? theme.accent : theme.panel)};
`;

/** The library's own button has no pressed look on iOS, and takes a double tap for two. */
export function renderTab({
  children,
  onPress,
  ...props
}: BottomTabBarButtonProps): ReactElement {
  return (
    <Tab
      role="tab"
      aria-label={props.accessibilityLargeContentTitle}
      aria-selected={props['aria-selected']}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={props.accessibilityLargeContentTitle}
      onPress={onPress}
    >
      {children}
    </Tab>
  );
}

/** A move within a tab changes the tabs' state, but nothing that they show or do. */
function sameTabs(a: BottomTabBarProps, b: BottomTabBarProps): boolean {
  return (
    a.state.index === b.state.index &&
    shallowEqual(a.insets, b.insets) &&
    b.state.routes.every(
      ({ key, params }, i) =>
        params === a.state.routes[i].params &&
        shallowEqual(a.descriptors[key]?.options, b.descriptors[key].options),
    )
  );
}

const Tabs = memo(
  (props: BottomTabBarProps) => (
    <BottomTabBar {...props} style={{ height: HEIGHT + props.insets.bottom }} />
  ),
  sameTabs,
);

function TabBar(props: BottomTabBarProps): ReactElement {
  const { state, insets } = props;
  const { width, height } = useWindowDimensions();
  const screen = getFocusedRouteNameFromRoute(state.routes[state.index]);
  const sideways = width > height && height < ROOMY_HEIGHT;
  const fullScreen =
    screen === 'Stand' || (screen === 'Simulation' && sideways);
  return (
    <>
      <RunningBar />
      {fullScreen ? (
        <View style={{ height: insets.bottom }} />
      ) : (
        <Tabs {...props} />
      )}
    </>
  );
}

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}
