import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { byId } from '../../content/byId';
import courses from '../../content/courses.json';
import { LESSONS } from '../../content/lessons';
import { useAppSelector } from '../../hooks/store';
import { useProse } from '../../hooks/useProse';
import { nextLesson } from '../../model/lessons/nextLesson';
import { Caption, Fill, Heading, Headline } from '../../Primitives';
import { Card } from '../../widgets/Card';
import { Icon } from '../../widgets/Icon';
import { MessageBox } from '../../widgets/MessageBox';

const FilledCard = styled(Card)`
  flex-direction: row;
  align-items: center;
  background-color: ${({ theme }) => theme.accent};
`;

export function ContinueButton(): ReactElement {
  const { t } = useTranslation();
  const prose = useProse();
  const navigation = useNavigation();
  const lesson = nextLesson(
    LESSONS,
    useAppSelector(state => state.lessonProgress),
  );
  if (!lesson) {
    return (
      <MessageBox
        tone="good"
        title={t('learn.allDone')}
        detail={t('learn.allDoneDetail')}
      />
    );
  }
  const course = byId(courses, lesson.courseId);
  return (
    <FilledCard
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
    >
      <Fill>
        <Heading $tone="page">{t('learn.continue')}</Heading>
        <Headline $tone="page">{prose(lesson.title)}</Headline>
        <Caption $tone="page">
          {t('learn.course', { order: course.order })} ·{' '}
          {t('learn.lesson', { order: lesson.order })}
        </Caption>
      </Fill>
      <Icon name="arrow-right" tone="page" />
    </FilledCard>
  );
}
