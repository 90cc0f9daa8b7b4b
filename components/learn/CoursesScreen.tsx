import type { ReactElement } from 'react';
import courses from '../../content/courses.json';
import { useLanguage } from '../../hooks/useNames';
import { Strong } from '../../Primitives';
import { Card } from '../../widgets/Card';
import { Screen } from '../../widgets/Screen';
import type { ScreenProps } from '../routes';
import { ContinueButton } from './ContinueButton';
import { CourseSummary } from './CourseSummary';

export function CoursesScreen({
  navigation,
}: ScreenProps<'Courses'>): ReactElement {
  const language = useLanguage();
  return (
    <Screen>
      <ContinueButton />
      {courses.map(course => (
        <Card
          key={course.id}
          onPress={() => navigation.navigate('Course', { courseId: course.id })}
        >
          <CourseSummary course={course}>
            <Strong>{course.title[language]}</Strong>
          </CourseSummary>
        </Card>
      ))}
    </Screen>
  );
}
