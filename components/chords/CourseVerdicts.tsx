import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { describeCourse } from '../../formatters/answers';
import { useNames } from '../../hooks/useNames';
import { coursesToPluck, type ChordCheck } from '../../model/drills/chordCheck';
import { Button } from '../../widgets/Button';

const LOOKS = {
  right: { icon: 'check-bold', tone: 'good' },
  dead: { icon: 'volume-off', tone: 'bad' },
  wrongFret: { icon: 'swap-vertical', tone: 'bad' },
  otherNote: { icon: 'alert-outline', tone: 'waiting' },
} as const;

const Courses = styled.View`
  flex-direction: ${({ theme }) => (theme.leftHanded ? 'row-reverse' : 'row')};
  gap: 4px;
`;

const Course = styled(Button)`
  flex: 1;
  gap: 2px;
`;

/** How each course sounded, in the neck's order. A tap makes one the course to pluck. */
export function CourseVerdicts({
  check,
  onChoose,
}: {
  check: ChordCheck;
  onChoose(course: number): void;
}): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  return (
    <Courses role="radiogroup" collapsable={false}>
      {coursesToPluck(check.frets).map(course => {
        const verdict = check.verdicts[course];
        const due = course === check.due;
        return (
          <Course
            key={course}
            compact
            role="radio"
            aria-checked={due}
            aria-label={describeCourse(check, course, t, names)}
            filled={due}
            tone={due ? 'accent' : 'outline'}
            {...(verdict && LOOKS[verdict.is])}
            label={String(course + 1)}
            onPress={() => onChoose(course)}
          />
        );
      })}
    </Courses>
  );
}
