import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import { useNames } from '../../hooks/useNames';
import {
  keyAtHour,
  keyOf,
  relatedKeys,
  signatureOf,
  tonicOf,
  type CircleKey,
} from '../../model/theory/fifths';
import { Body, Caption, Strong, TOUCH_SIZE, Title } from '../../Primitives';
import { Screen } from '../../widgets/Screen';
import { Touchable } from '../../widgets/Touchable';
import { FifthsCircle } from './FifthsCircle';
import { ringSize } from './ring';

const BESIDES_CIRCLE = 340;
const RELATIONS = ['relative', 'subdominant', 'dominant'] as const;

const Relation = styled(Touchable)`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  align-content: center;
  justify-content: space-between;
  min-height: ${TOUCH_SIZE}px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.divider};
`;

export function FifthsScreen(): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const size = ringSize(useWindowDimensions(), BESIDES_CIRCLE);
  const [chosen, choose] = useState(keyAtHour(0, false));
  const related = relatedKeys(chosen);
  const nameOf = (key: CircleKey): string =>
    names.key(keyOf(key), tonicOf(key));

  return (
    <Screen>
      <FifthsCircle size={size} chosen={chosen} onChoose={choose} />
      <View>
        <Title>{nameOf(chosen)}</Title>
        <Body $centred $tone="dim">
          {signatureOf(chosen).map(names.note).join('  ') ||
            t('tools.noSignature')}
        </Body>
      </View>
      <View>
        {RELATIONS.map(relation => {
          const key = related[relation];
          return (
            <Relation
              key={relation}
              onPress={() => choose(keyAtHour(key.sharps, key.minor))}
            >
              <Caption>{t(`tools.${relation}`)}</Caption>
              <Strong $tone="accent">{nameOf(key)}</Strong>
            </Relation>
          );
        })}
      </View>
    </Screen>
  );
}
