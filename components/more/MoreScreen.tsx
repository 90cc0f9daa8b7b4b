import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { Caption, Fill, Headline, Strong } from '../../Primitives';
import { Card } from '../../widgets/Card';
import { Screen } from '../../widgets/Screen';
import type { ScreenProps } from '../routes';
import { MenuDrawing } from './MenuDrawing';

const ENTRIES = ['Chords', 'Simulation', 'Tools', 'Settings'] as const;
const NARROW = 375;

const Entry = styled(Card)`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  gap: 16px;
  padding: 8px 16px;
`;

export function MoreScreen({ navigation }: ScreenProps<'Menu'>): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width / 4, height / 7);
  const Name = width < NARROW ? Strong : Headline;
  return (
    <Screen>
      {ENTRIES.map(name => (
        <Entry key={name} onPress={() => navigation.navigate(name)}>
          <MenuDrawing name={name} size={size} />
          <Fill>
            <Name maxFontSizeMultiplier={1.3}>{t(`screens.${name}`)}</Name>
            <Caption>{t(`menu.${name}`)}</Caption>
          </Fill>
        </Entry>
      ))}
    </Screen>
  );
}
