import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type { ChoiceQuestion } from '../../../model/drills/question';
import { Headline, Wrap } from '../../../Primitives';
import { Button } from '../../../widgets/Button';
import type { QuestionProps } from '../answer';
import { HearAgain } from './HearAgain';

const Option = styled(Button)`
  min-width: 45%;
`;

const RIGHT = { tone: 'good', icon: 'check' } as const;
const WRONG = { tone: 'bad', icon: 'close' } as const;

export function ChoiceView({
  question: { sound, options, answer },
  answered,
  onAnswer,
}: QuestionProps<ChoiceQuestion>): ReactElement {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<number | null>(null);
  const labels = options.map(option =>
    'chord' in option
      ? t(`music.types.${option.chord}.name`)
      : t(`music.intervals.${option.interval}`),
  );

  function choose(option: number): void {
    setChosen(chosen ?? option);
    onAnswer({
      correct: Number(option === answer),
      outOf: 1,
      detail: t('practice.answerWas', { answer: labels[answer] }),
    });
  }

  return (
    <>
      <Headline $centred>
        {t(
          'chord' in options[0]
            ? 'practice.whichChord'
            : 'practice.whichInterval',
        )}
      </Headline>
      <HearAgain sound={sound} />
      <Wrap>
        {labels.map((label, i) => (
          <Option
            key={label}
            testID="option"
            grow
            tone="outline"
            {...(i === chosen && WRONG)}
            {...(answered && i === answer && RIGHT)}
            label={label}
            onPress={() => choose(i)}
          />
        ))}
      </Wrap>
    </>
  );
}
