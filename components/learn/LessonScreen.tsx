import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LESSONS } from '../../content/lessons';
import { useAppDispatch } from '../../hooks/store';
import { useLessonTuning, useTuningCaption } from '../../hooks/useTuning';
import type { Block } from '../../model/lessons/lesson';
import type { ScreenProps } from '../routes';
import { Body, Caption, Fill, Row, Title } from '../../Primitives';
import { lessonProgress } from '../../slices/lists';
import { Button } from '../../widgets/Button';
import { MessageBox } from '../../widgets/MessageBox';
import { Screen } from '../../widgets/Screen';
import { useLanguage } from '../../hooks/useNames';
import { AudioExample } from './AudioExample';
import { Exercise } from './Exercise';
import { LessonChords } from './LessonChords';
import { useCompleted } from '../../hooks/useCompleted';

const LessonBlock = memo(({ block }: { block: Block }) => {
  const language = useLanguage();
  switch (block.kind) {
    case 'text':
      return <Body>{block.value[language]}</Body>;
    case 'chord':
      return <LessonChords list={block.value} />;
    case 'audio':
      return <AudioExample example={block.value} />;
    case 'exercise':
      return <Exercise {...block.value} />;
  }
});

function CompleteButton({ lessonId }: { lessonId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return useCompleted().has(lessonId) ? (
    <Button
      compact
      filled
      tone="good"
      icon="check"
      label={t('learn.completed')}
      aria-label={t('learn.undo')}
      onPress={() => dispatch(lessonProgress.removed(lessonId))}
    />
  ) : (
    <Button
      label={t('learn.markComplete')}
      onPress={() =>
        dispatch(
          lessonProgress.saved({
            lessonId,
            completedAt: new Date().toISOString(),
          }),
        )
      }
    />
  );
}

export function LessonScreen({
  route: {
    params: { lessonId },
  },
  navigation,
}: ScreenProps<'Lesson'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { transposition, suits } = useLessonTuning();
  const tuningCaption = useTuningCaption();
  const index = LESSONS.findIndex(({ id }) => id === lessonId);
  const { title, blocks } = LESSONS[index];
  const turnTo = (other: number): { disabled: boolean; onPress(): void } => ({
    disabled: !LESSONS[other],
    onPress: () => navigation.setParams({ lessonId: LESSONS[other].id }),
  });

  return (
    <Screen
      key={lessonId}
      foot={
        <Row>
          <Button
            iconOnly
            tone="outline"
            icon="chevron-left"
            label={t('common.previous')}
            {...turnTo(index - 1)}
          />
          <Fill>
            <CompleteButton lessonId={lessonId} />
          </Fill>
          <Button
            iconOnly
            tone="outline"
            icon="chevron-right"
            label={t('common.next')}
            {...turnTo(index + 1)}
          />
        </Row>
      }
    >
      <Title>{title[language]}</Title>
      {!suits && (
        <MessageBox
          tone="waiting"
          title={tuningCaption}
          detail={t('learn.unsuitedTuning')}
        />
      )}
      {suits && transposition !== 0 && (
        <Caption $centred>
          {tuningCaption}. {t('learn.otherTuning')}
        </Caption>
      )}
      {blocks.map((block, i) => (
        <LessonBlock key={i} block={block} />
      ))}
    </Screen>
  );
}
