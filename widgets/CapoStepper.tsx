import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CAPO_RANGE } from '../model/theory/neck';
import { Strong } from '../Primitives';
import { Stepper } from './Stepper';

export function CapoStepper({
  capo,
  onChange,
}: {
  capo: number;
  onChange(capo: number): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Stepper
      label={t('music.capo')}
      value={capo}
      range={CAPO_RANGE}
      onChange={onChange}
    >
      <Strong $centred>{t('music.capoAt', { count: capo })}</Strong>
    </Stepper>
  );
}
