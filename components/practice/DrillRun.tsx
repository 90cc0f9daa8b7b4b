import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../model/drills/question';
import { sum } from '../../model/statistics';
import type { Tuning } from '../../model/theory/tuning';
import { Caption, Heading } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { MessageBox } from '../../widgets/MessageBox';
import { MicrophoneHelp } from '../../widgets/MicrophoneHelp';
import { Screen } from '../../widgets/Screen';
import type { Answer } from './answer';
import { ChangeView } from './questions/ChangeView';
import { ChoiceView } from './questions/ChoiceView';
import { NotesView } from './questions/NotesView';
import { TimedView } from './questions/TimedView';
import { useDrillMicrophone } from '../../hooks/useDrillMicrophone';

export interface Run {
  questions: Question[];
  /** The one that the questions were made for. */
  tuning: Tuning;
  microphone: boolean;
}

function Feedback({ correct, outOf, detail }: Answer): ReactElement {
  const { t } = useTranslation();
  const allRight = correct === outOf;
  const verdict = t(allRight ? 'common.correct' : 'common.notQuite');
  const wrongTone = correct > 0 ? 'waiting' : 'bad';
  return (
    <MessageBox
      tone={allRight ? 'good' : wrongTone}
      title={outOf > 1 ? t('practice.barsRight', { correct, outOf }) : verdict}
      detail={detail}
    />
  );
}

export function DrillRun({
  questions,
  tuning,
  microphone,
  onFinish,
}: Run & { onFinish(score: number): void }): ReactElement {
  const { t } = useTranslation();
  const { ear, trouble } = useDrillMicrophone(microphone);
  const [index, setIndex] = useState(0);
  const [answers, setAnswers] = useState<Answer[]>([]);
  const question = questions[index];
  const answered = answers.length > index;
  const last = index === questions.length - 1;
  const shared = {
    tuning,
    answered,
    onAnswer: (answer: Answer) =>
      setAnswers(given => (given.length > index ? given : [...given, answer])),
  };

  return (
    <Screen
      key={index}
      foot={
        // The button keeps its place, so a double tap on it cannot answer the next question.
        (answered || question.kind !== 'timed') && (
          <>
            {answered && <Feedback {...answers[index]} />}
            <Button
              disabled={!answered}
              label={t(last ? 'practice.seeResults' : 'common.next')}
              onPress={() =>
                last
                  ? onFinish(sum(answers.map(({ correct }) => correct)))
                  : setIndex(index + 1)
              }
            />
          </>
        )
      }
    >
      {questions.length > 1 && (
        <Heading $centred>
          {t('practice.questionNumber', { number: index + 1 })}
        </Heading>
      )}
      {trouble && (
        <Caption $centred $tone="waiting">
          {t(`common.microphone.${trouble.problem}.title`)}.{' '}
          {t('practice.tapInstead')}
        </Caption>
      )}
      {question.kind === 'choice' && (
        <ChoiceView {...shared} question={question} />
      )}
      {question.kind === 'notes' && (
        <NotesView {...shared} question={question} ear={ear} />
      )}
      {question.kind === 'change' && (
        <ChangeView {...shared} question={question} />
      )}
      {question.kind === 'timed' && (
        <TimedView {...shared} question={question} ear={ear} />
      )}
      {trouble && <MicrophoneHelp {...trouble} />}
    </Screen>
  );
}
