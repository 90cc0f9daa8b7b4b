import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  secondsLeft,
  type ChangeAttempt,
} from '../../../model/drills/changeAttempt';
import { Body } from '../../../Primitives';

export function TimeLeft({
  attempt,
}: {
  attempt: ChangeAttempt;
}): ReactElement {
  const { t } = useTranslation();
  const seconds = secondsLeft(attempt);
  return (
    <Body role="timer" $centred $tone={seconds <= 3 ? 'waiting' : 'dim'}>
      {t('practice.secondsLeft', { seconds })}
    </Body>
  );
}
