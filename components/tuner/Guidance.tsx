import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { guidanceLine } from '../../formatters/guidance';
import { useLive, useService } from '../../hooks/services';
import { useAppSelector } from '../../hooks/store';
import { useNames } from '../../hooks/useNames';
import { useNow } from '../../hooks/useNow';
import { isQuestion, type Advice } from '../../model/tuner/advice';
import { StringTuner } from '../../services/StringTuner';
import { selectSession, selectTuning } from '../../slices/tuning';
import { AdviceText } from './AdviceText';
import { Answer, Banner, CheckBanner, Line } from './Banner';

const ANSWERS_WIDTH = 190;

function Answers({ advice }: { advice: Advice }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tuner = useService(StringTuner);
  const tuning = useAppSelector(selectTuning);
  const answer = (
    name: 'newString' | 'slipped' | 'thick' | 'thin',
  ): ReactElement => (
    <Answer
      label={t(`advice.answers.${name}`)}
      onPress={() => tuner.answer(name)}
    />
  );
  switch (advice.kind) {
    case 'otherCourse':
      return (
        <>
          <Answer
            label={t('advice.answers.select')}
            onPress={() => tuner.select(advice.string)}
          />
          <Answer
            label={t('common.no')}
            onPress={() => tuner.answer(tuning.midi[advice.string])}
          />
        </>
      );
    case 'slack':
      return (
        <>
          {answer('newString')}
          <Answer
            label={t('screens.Tunings')}
            onPress={() => navigation.navigate('Tunings')}
          />
        </>
      );
    case 'slipped':
      return answer('slipped');
    case 'thickOrThin':
      return (
        <>
          {answer('thick')}
          {answer('thin')}
        </>
      );
    default:
      return null;
  }
}

export function Guidance({
  tonePlaying,
}: {
  tonePlaying: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const tuner = useService(StringTuner);
  const advice = useLive(tuner.advice);
  const {
    frame,
    wording,
    warning = false,
  } = guidanceLine(
    { advice, strum: useLive(tuner.strum) },
    {
      t,
      names: useNames(),
      tuning: useAppSelector(selectTuning),
      session: useAppSelector(selectSession),
    },
    useNow(),
  );

  if (tonePlaying) {
    return (
      <Line>
        <AdviceText
          wording={[t('advice.tone.headline'), t('advice.tone.detail')]}
        />
      </Line>
    );
  }
  if (frame === 'allInTune') {
    return <Banner detail={wording[1]} warning={warning} />;
  }
  if (frame === 'check') {
    return <CheckBanner wording={wording} />;
  }
  const tone = warning ? 'waiting' : 'dim';
  return (
    <Line>
      <AdviceText
        wording={wording}
        tone={advice.kind === 'overTight' ? 'bad' : tone}
        beside={isQuestion(advice) ? ANSWERS_WIDTH : 0}
      />
      <Answers advice={advice} />
    </Line>
  );
}
