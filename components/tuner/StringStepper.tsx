import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { STRING_RANGE } from '../../model/theory/tuning';
import { Caption, Headline, Row } from '../../Primitives';
import { Stepper } from '../../widgets/Stepper';
import { FieldError } from '../../widgets/TextField';

const Reading = styled(Row)`
  justify-content: space-between;
  padding: 0 4px;
`;

const Captions = styled.View`
  flex-shrink: 1;
`;

const Note = styled(Headline)`
  flex-shrink: 0;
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
        <Stepper
          label={label}
          value={midi}
          range={STRING_RANGE}
          onChange={next => onChange(string, next)}
        >
          <Reading accessible>
            <Captions>
              <Caption>{label}</Caption>
              {was && (
                <Caption>{t('tuner.tunings.was', { note: was })}</Caption>
              )}
            </Captions>
            <Note $tone={was ? 'accent' : 'text'}>{note}</Note>
          </Reading>
        </Stepper>
        <FieldError text={warning} />
      </>
    );
  },
);
