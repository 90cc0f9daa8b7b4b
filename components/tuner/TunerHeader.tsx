import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useAppDispatch } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { tickAge } from '../../formatters/time';
import type { Tuning } from '../../model/theory/tuning';
import { oldestTick, type TunerSession } from '../../model/tuner/session';
import { Caption, Row, Strong } from '../../Primitives';
import { resetTicks } from '../../slices/tuning';
import { Icon } from '../../widgets/Icon';
import { Touchable } from '../../widgets/Touchable';
import { useLanguage } from '../../hooks/useNames';
import { Tool, ToolLine } from './TunerTools';

const Bar = styled.View`
  align-items: center;
  background-color: ${({ theme }) => theme.panel};
`;

const TuningButton = styled(Touchable)`
  width: 80%;
  justify-content: center;
  min-height: 52px;
  padding-left: 16px;
`;

interface Props {
  tuning: Tuning;
  session: TunerSession;
}

export function TunerHeader({
  tuning,
  session,
  children,
}: PropsWithChildren<Props>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const now = useNow();
  const oldest = oldestTick(session);

  return (
    <Bar style={{ paddingTop: useSafeAreaInsets().top }}>
      <ToolLine>
        <TuningButton
          accessibilityHint={t('tuner.changeTuning')}
          onPress={() => navigation.navigate('Tunings')}
        >
          <Row>
            <Strong numberOfLines={1}>{tuning.name[useLanguage()]}</Strong>
            <Icon name="chevron-down" size={22} tone="accent" />
          </Row>
          <Caption>
            {t(`music.instruments.${tuning.instrument}`)}
            {oldest && ` · ${tickAge(oldest, now, t)}`}
          </Caption>
        </TuningButton>
        <Tool
          name="reset"
          icon="restore"
          onPress={() => dispatch(resetTicks())}
        />
      </ToolLine>
      {children}
    </Bar>
  );
}
