import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import styled, { useTheme } from 'styled-components/native';
import { useMicrophone } from '../../hooks/useMicrophone';
import { oneDecimal } from '../../formatters/numbers';
import type { AudioFrame } from '../../model/audio/frames';
import { PitchDetector } from '../../model/hearing/PitchDetector';
import { sequence } from '../../model/range';
import { PairCheck, type PairResult } from '../../model/tuner/PairCheck';
import { Body, Caption, Title } from '../../Primitives';
import { Announcement } from '../../widgets/Announcement';
import { MicrophoneHelp } from '../../widgets/MicrophoneHelp';
import { Screen } from '../../widgets/Screen';

const TONES = {
  waiting: 'dim',
  listening: 'accent',
  clean: 'good',
  slow: 'waiting',
  beats: 'waiting',
  tooShort: 'dim',
} as const;

const Verdict = styled(Announcement)`
  min-height: 160px;
  gap: 8px;
`;

/** One second of a note that beats this many times. */
function wave(beats: number): string {
  return `M${sequence(121)
    .map(
      i => `${i} ${(i % 2 ? 19 : -19) * Math.cos((Math.PI * beats * i) / 120)}`,
    )
    .join('L')}`;
}

export function PairCheckScreen(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const [result, setResult] = useState<PairResult>({ kind: 'waiting' });
  const hear = useMemo(() => {
    const detector = new PitchDetector();
    const check = new PairCheck(detector.note);
    return (frame: AudioFrame) => setResult(check.update(detector.hear(frame)));
  }, []);
  const trouble = useMicrophone('measure', hear);

  const { kind } = result;
  const beats =
    kind === 'beats' ? result.perSecond : Number(kind === 'slow') / 2;
  const headline = t(`tuner.pair.${kind}.headline`, {
    beats: oneDecimal(beats, t),
  });
  return (
    <Screen>
      {trouble ? (
        <MicrophoneHelp {...trouble} />
      ) : (
        <>
          <Svg width="100%" height={160} viewBox="-2 -24 124 48">
            <Path
              d={
                kind === 'waiting' || kind === 'tooShort'
                  ? 'M0 0H120'
                  : wave(beats)
              }
              fill="none"
              stroke={theme[TONES[kind]]}
              strokeWidth={0.6}
              strokeLinejoin="round"
            />
          </Svg>
          <Verdict text={headline}>
            <Title $tone={kind === 'clean' ? 'good' : 'text'}>{headline}</Title>
            <Body $centred>{t(`tuner.pair.${kind}.detail`)}</Body>
          </Verdict>
        </>
      )}
      <Caption $centred>{t('tuner.pair.about')}</Caption>
    </Screen>
  );
}
