import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { byId } from '../../content/byId';
import courses from '../../content/courses.json';
import { LESSONS } from '../../content/lessons';
import { useProse } from '../../hooks/useProse';
import { useSize } from '../../hooks/useSize';
import { useTitle } from '../../hooks/useTitle';
import type { Block } from '../../model/lessons/lesson';
import { sum } from '../../model/statistics';
import { Caption } from '../../Primitives';
import { BelowFold } from '../../widgets/BelowFold';
import { Screen } from '../../widgets/Screen';
import type { ScreenProps } from '../routes';
import { AudioExample } from './example/AudioExample';
import { Exercise } from './Exercise';
import { Figure } from './Figure';
import { LessonChords } from './LessonChords';
import { LessonFoot } from './LessonFoot';
import { Paragraph } from './Paragraph';
import { roughHeight } from './roughHeight';
import { TuningNote } from './TuningNote';

const LessonBlock = memo(
  ({ block, width }: { block: Block; width: number }) => {
    switch (block.kind) {
      case 'text':
        return <Paragraph text={block.value} />;
      case 'drawing':
        return <Figure name={block.value} width={width} />;
      case 'chord':
        return <LessonChords list={block.value} width={width} />;
      case 'audio':
        return <AudioExample example={block.value} width={width} />;
      case 'exercise':
        return <Exercise tasks={block.value} />;
    }
  },
);

export function LessonScreen({
  route,
  navigation,
}: ScreenProps<'Lesson'>): ReactElement {
  const { t } = useTranslation();
  const prose = useProse();
  const [size, measured] = useSize();
  const { id, courseId, order, title, blocks } = byId(
    LESSONS,
    route.params.lessonId,
  );
  const course = byId(courses, courseId);
  useTitle(prose(title));
  const heights = size
    ? blocks.map(block => roughHeight(block, size.width))
    : [];

  return (
    <Screen
      key={id}
      long
      foot={
        <LessonFoot
          lessonId={id}
          onTurn={lessonId => navigation.setParams({ lessonId })}
        />
      }
    >
      <View {...measured}>
        <Caption $centred>
          {t('learn.place', {
            course: prose(course.title),
            order,
            total: course.lessonIds.length,
          })}
        </Caption>
      </View>
      <TuningNote />
      {size &&
        blocks.map((block, i) => (
          <BelowFold key={i} top={sum(heights.slice(0, i))}>
            <LessonBlock block={block} width={size.width} />
          </BelowFold>
        ))}
    </Screen>
  );
}
