import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { STRING_RANGE } from '../../model/theory/tuning';
import { Body, Caption, Fill, Lettering, Row } from '../../Primitives';
import { Stepper } from '../../widgets/Stepper';
import { FieldError } from '../../widgets/TextField';

const Buttons = styled.View`
  width: 188px;
`;

interface Props {
  string: number;
  midi: number;
  note: string;
  /** The note in the tuning that was copied, if it was another. */
  was?: string;
  warning?: string;
  onChange(string: number, midi: number): void;
}

export const StringStepper = memo(
  ({ string, midi, note, was, warning, onChange }: Props) => {
    const { t } = useTranslation();
    const label = t('music.string', { string: string + 1 });
    return (
      <>
        <Row>
          <Fill>
            <Body>{label}</Body>
            {was && <Caption>{t('tuner.tunings.was', { note: was })}</Caption>}
          </Fill>
          <Buttons>
            <Stepper
              label={label}
              value={midi}
              range={STRING_RANGE}
              onChange={next => onChange(string, next)}
            >
              <Lettering $size={26} $tone={was ? 'accent' : 'text'}>
                {note}
              </Lettering>
            </Stepper>
          </Buttons>
        </Row>
        <FieldError text={warning} />
      </>
    );
  },
);
