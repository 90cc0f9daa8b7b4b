import {
  BottomTabBar,
  type BottomTabBarButtonProps,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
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

function TabBar(props: BottomTabBarProps): ReactElement {
  const { state, insets } = props;
  const { width, height } = useWindowDimensions();
  const screen = getFocusedRouteNameFromRoute(state.routes[state.index]);
  const sideways = width > height && height < ROOMY_HEIGHT;
  const fullScreen =
    screen === 'Stand' || (screen === 'Simulation' && sideways);
  return (
    <>
      {!(fullScreen && sideways) && <RunningBar />}
      {fullScreen ? (
        <View style={{ height: insets.bottom }} />
      ) : (
        <BottomTabBar {...props} style={{ height: HEIGHT + insets.bottom }} />
      )}
    </>
  );
}

export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}
