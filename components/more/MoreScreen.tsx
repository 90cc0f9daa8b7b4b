import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { Caption, Fill, Headline } from '../../Primitives';
import { Card } from '../../widgets/Card';
import { Screen } from '../../widgets/Screen';
import type { ScreenProps } from '../routes';
import { MenuDrawing } from './MenuDrawing';

const ENTRIES = ['Chords', 'Simulation', 'Tools', 'Settings'] as const;

const Entry = styled(Card)`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  gap: 16px;
  padding: 8px 16px;
`;

export function MoreScreen({ navigation }: ScreenProps<'Menu'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      {ENTRIES.map(name => (
        <Entry key={name} onPress={() => navigation.navigate(name)}>
          <MenuDrawing name={name} />
          <Fill>
            <Headline numberOfLines={1} adjustsFontSizeToFit>
              {t(`screens.${name}`)}
            </Headline>
            <Caption>{t(`menu.${name}`)}</Caption>
          </Fill>
        </Entry>
      ))}
    </Screen>
  );
}
