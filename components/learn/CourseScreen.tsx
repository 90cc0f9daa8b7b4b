import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byId } from '../../content/byId';
import courses from '../../content/courses.json';
import { LESSONS } from '../../content/lessons';
import type { ScreenProps } from '../routes';
import { Inset, Title } from '../../Primitives';
import { ListRow } from '../../widgets/ListRow';
import { Screen } from '../../widgets/Screen';
import { useLanguage } from '../../hooks/useNames';
import { useCompleted } from '../../hooks/useCompleted';

export function CourseScreen({
  route,
  navigation,
}: ScreenProps<'Course'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const completed = useCompleted();
  const course = byId(courses, route.params.courseId);
  return (
    <Screen flush>
      <Inset>
        <Title>{course.title[language]}</Title>
      </Inset>
      {course.lessonIds.map(lessonId => {
        const { order, title } = byId(LESSONS, lessonId);
        const done = completed.has(lessonId);
        return (
          <ListRow
            key={lessonId}
            icon={done ? 'check-circle' : 'circle-outline'}
            iconTone={done ? 'good' : 'outline'}
            title={title[language]}
            details={[t(done ? 'learn.lessonDone' : 'learn.lesson', { order })]}
            onPress={() => navigation.navigate('Lesson', { lessonId })}
          />
        );
      })}
    </Screen>
  );
}
