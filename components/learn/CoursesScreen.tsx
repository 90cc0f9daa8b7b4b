import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import courses from '../../content/courses.json';
import type { ScreenProps } from '../routes';
import { Fill, Heading, Headline, Row, Strong } from '../../Primitives';
import { Card } from '../../widgets/Card';
import { ProgressBar } from '../../widgets/ProgressBar';
import { Screen } from '../../widgets/Screen';
import { useLanguage } from '../../hooks/useNames';
import { useCompleted } from '../../hooks/useCompleted';

export function CoursesScreen({
  navigation,
}: ScreenProps<'Courses'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const completed = useCompleted();
  return (
    <Screen>
      {courses.map(({ id, order, title, lessonIds }) => {
        const done = lessonIds.filter(lessonId =>
          completed.has(lessonId),
        ).length;
        return (
          <Card
            key={id}
            onPress={() => navigation.navigate('Course', { courseId: id })}
          >
            <Heading>{t('learn.course', { order })}</Heading>
            <Headline>{title[language]}</Headline>
            <Row>
              <Fill>
                <ProgressBar share={done / lessonIds.length} />
              </Fill>
              <Strong>
                {t('learn.progress', { done, total: lessonIds.length })}
              </Strong>
            </Row>
          </Card>
        );
      })}
    </Screen>
  );
}
