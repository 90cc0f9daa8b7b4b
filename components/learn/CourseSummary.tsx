import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import type courses from '../../content/courses.json';
import { DRAWINGS } from '../../content/drawings';
import { useCompleted } from '../../hooks/useCompleted';
import { useLanguage } from '../../hooks/useNames';
import { Caption, Fill, Heading, Row } from '../../Primitives';
import { ProgressBar } from '../../widgets/ProgressBar';
import { LineArt } from './LineArt';

const Head = styled(Row)`
  gap: 16px;
`;

/** A course's drawing, number, subject and progress. `children` go under the number. */
export function CourseSummary({
  course: { order, summary, drawing, lessonIds },
  children,
}: PropsWithChildren<{ course: (typeof courses)[number] }>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const completed = useCompleted();
  const done = lessonIds.filter(id => completed.has(id)).length;
  return (
    <>
      <Head>
        <LineArt drawing={DRAWINGS[drawing]} width={80} />
        <Fill>
          <Heading>{t('learn.course', { order })}</Heading>
          {children}
          <Caption $tone="text">{summary[language]}</Caption>
        </Fill>
      </Head>
      <Row>
        <Fill>
          <ProgressBar share={done / lessonIds.length} />
        </Fill>
        <Caption $tone="text">
          {t('learn.progress', { done, total: lessonIds.length })}
        </Caption>
      </Row>
    </>
  );
}
