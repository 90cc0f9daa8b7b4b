import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { byId } from '../../content/byId';
import courses from '../../content/courses.json';
import { LESSONS } from '../../content/lessons';
import type { ScreenProps } from '../routes';
import { Inset } from '../../Primitives';
import { ListRow } from '../../widgets/ListRow';
import { Screen } from '../../widgets/Screen';
import { useProse } from '../../hooks/useProse';
import { useTitle } from '../../hooks/useTitle';
import { useCompleted } from '../../hooks/useCompleted';
import { CourseSummary } from './CourseSummary';

export function CourseScreen({
  route,
  navigation,
}: ScreenProps<'Course'>): ReactElement {
  const { t } = useTranslation();
  const prose = useProse();
  const completed = useCompleted();
  const course = byId(courses, route.params.courseId);
  useTitle(prose(course.title));
  return (
    <Screen flush>
      <Inset>
        <CourseSummary course={course} />
      </Inset>
      {course.lessonIds.map(lessonId => {
        const { order, title } = byId(LESSONS, lessonId);
        const done = completed.has(lessonId);
        return (
          <ListRow
            key={lessonId}
            icon={done ? 'check-circle' : 'circle-outline'}
            iconTone={done ? 'good' : 'outline'}
            title={prose(title)}
            details={[t(done ? 'learn.lessonDone' : 'learn.lesson', { order })]}
            onPress={() => navigation.navigate('Lesson', { lessonId })}
          />
        );
      })}
    </Screen>
  );
}
