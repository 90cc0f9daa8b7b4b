import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { chromaticWording } from '../../formatters/advice';
import { useLive } from '../../hooks/services';
import type { LiveChromaticTuner } from '../../hooks/useChromaticTuner';
import { useNames } from '../../hooks/useNames';
import { AdviceText } from './AdviceText';
import { Line } from './Banner';
import { ReadingAnnouncer } from './ReadingAnnouncer';

export function ChromaticGuidance({
  tuner,
}: {
  tuner: LiveChromaticTuner;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Line>
      <ReadingAnnouncer readout={tuner.readout} />
      <AdviceText
        wording={chromaticWording(useLive(tuner.advice), t, useNames())}
      />
    </Line>
  );
}
