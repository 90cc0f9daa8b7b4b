import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useLive, useService } from '../../hooks/services';
import { useAppDispatch } from '../../hooks/store';
import { adviceWording, sameOctaveWarning } from '../../formatters/advice';
import type { Tuning } from '../../model/theory/tuning';
import { isAllTuned, type TunerSession } from '../../model/tuner/session';
import { Caption, Strong } from '../../Primitives';
import { StringTuner } from '../../services/StringTuner';
import { selectString } from '../../slices/tuning';
import { Announcement } from '../../widgets/Announcement';
import { useNames } from '../../hooks/useNames';
import { Answer, Banner, Line } from './Banner';

const Spoken = styled(Announcement)`
  flex: 1;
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
    return <Banner detail={warning} warning />;
  }

  const [headline, detail] = tonePlaying
    ? [t('advice.tonePlaying'), t('advice.matchByEar')]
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
            label={t('advice.selectIt')}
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
            label={t('advice.newString')}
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
