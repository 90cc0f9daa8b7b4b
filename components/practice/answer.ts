import type { Tuning } from '../../model/theory/tuning';

export interface Answer {
  correct: number;
  /** More than one for a round of several bars. */
  outOf: number;
  /** The right answer, or how the timing went. */
  detail: string;
}

export interface QuestionProps<Question> {
  question: Question;
  tuning: Tuning;
  answered: boolean;
  onAnswer(answer: Answer): void;
}
