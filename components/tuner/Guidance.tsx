import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useLive, useService } from '../../hooks/services';
import { useAppDispatch } from '../../hooks/store';
import { adviceWording, sameOctaveWarning } from '../../formatters/advice';
import type { Tuning } from '../../model/theory/tuning';
import { isAllTuned, type TunerSession } from '../../model/tuner/session';
import { Caption, Fill, Row, Strong } from '../../Primitives';
import { StringTuner } from '../../services/StringTuner';
import { resetTicks, selectString } from '../../slices/tuning';
import { Announcement } from '../../widgets/Announcement';
import { Button } from '../../widgets/Button';
import { Icon } from '../../widgets/Icon';
import { useNames } from '../../hooks/useNames';

/** Tall enough for any advice, so the headstock never moves under the player's finger. */
const Line = styled(Row)`
  min-height: 68px;
  margin: 0 8px;
`;

const Banner = styled(Line)`
  padding: 4px 8px;
  border: 1px solid ${({ theme }) => theme.good};
  border-radius: 4px;
`;

const Spoken = styled(Announcement)`
  flex: 1;
`;

const Answer = styled(Button).attrs({ compact: true })`
  min-width: 64px;
  max-width: 96px;
`;

interface Props {
  tuning: Tuning;
  session: TunerSession;
  tonePlaying: boolean;
}

export function Guidance({
  tuning,
  session,
  tonePlaying,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const tuner = useService(StringTuner);
  const advice = useLive(tuner.advice);
  const setting = { t, names: useNames(), tuning, session };

  if (
    isAllTuned(session) &&
    !tonePlaying &&
    ['pluck', 'loud', 'silent'].includes(advice.kind)
  ) {
    const warning = sameOctaveWarning(setting);
    return (
      <Banner>
        <Icon name="check-all" tone="good" />
        <Fill>
          <Strong>{t('tuner.allInTune')}</Strong>
          {warning && <Caption $tone="waiting">{warning}</Caption>}
        </Fill>
        <Answer
          label={t('tuner.secondPass')}
          onPress={() => dispatch(resetTicks())}
        />
      </Banner>
    );
  }

  const [headline, detail] = tonePlaying
    ? [t('tuner.tonePlaying'), t('tuner.matchByEar')]
    : adviceWording(advice, setting);
  return (
    <Line>
      <Spoken text={`${headline}. ${detail ?? ''}`}>
        <Strong $centred>{headline}</Strong>
        {detail && (
          <Caption $centred $tone={advice.kind === 'overTight' ? 'bad' : 'dim'}>
            {detail}
          </Caption>
        )}
      </Spoken>
      {advice.kind === 'otherCourse' && (
        <>
          <Answer
            label={t('tuner.selectIt')}
            onPress={() => dispatch(selectString(advice.string))}
          />
          <Answer
            label={t('common.no')}
            onPress={() => tuner.answer(tuning.midi[advice.string])}
          />
        </>
      )}
      {advice.kind === 'slack' && (
        <>
          <Answer
            label={t('tuner.newString')}
            onPress={() => tuner.answer('slack')}
          />
          <Answer
            label={t('screens.Tunings')}
            onPress={() => navigation.navigate('Tunings')}
          />
        </>
      )}
    </Line>
  );
}
