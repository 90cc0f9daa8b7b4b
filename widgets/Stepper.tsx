import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clamp, type Range } from '../model/range';
import { Fill, Row } from '../Primitives';
import { Button } from './Button';

export interface StepperProps {
  label: string;
  value: number;
  range: Range;
  step?: number;
  onChange(value: number): void;
}

/** Minus and plus buttons either side of whatever shows the value. */
export function Stepper({
  label,
  value,
  range,
  step = 1,
  onChange,
  children,
}: PropsWithChildren<StepperProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Button
        rapid
        iconOnly
        icon="minus"
        label={t('common.decrease', { label })}
        disabled={value <= range.min}
        onPress={() => onChange(clamp(value - step, range))}
      />
      <Fill>{children}</Fill>
      <Button
        rapid
        iconOnly
        icon="plus"
        label={t('common.increase', { label })}
        disabled={value >= range.max}
        onPress={() => onChange(clamp(value + step, range))}
      />
    </Row>
  );
}
