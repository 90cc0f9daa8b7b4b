import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LESSONS } from '../../content/lessons';
import { useAppDispatch } from '../../hooks/store';
import { useCompleted } from '../../hooks/useCompleted';
import { Fill, Row } from '../../Primitives';
import { lessonProgress } from '../../slices/lists';
import { Button } from '../../widgets/Button';

interface Props {
  lessonId: string;
  onTurn(lessonId: string): void;
}

/** The filled button is Mark complete, and after that Next. */
export function LessonFoot({ lessonId, onTurn }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const done = useCompleted().has(lessonId);
  const index = LESSONS.findIndex(({ id }) => id === lessonId);
  const [previous, next] = [LESSONS[index - 1], LESSONS[index + 1]];
  const leadsOn = done && Boolean(next);
  return (
    <Row>
      <Button
        iconOnly
        tone="outline"
        icon="chevron-left"
        label={t('common.previous')}
        disabled={!previous}
        onPress={() => onTurn(previous.id)}
      />
      <Fill>
        {done ? (
          <Button
            main
            filled={false}
            compact
            tone="good"
            icon="check"
            label={t('learn.completed')}
            aria-label={t('learn.undo')}
            onPress={() => dispatch(lessonProgress.removed(lessonId))}
          />
        ) : (
          <Button
            main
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
        )}
      </Fill>
      <Button
        iconOnly
        filled={leadsOn}
        tone={leadsOn ? 'accent' : 'outline'}
        icon="chevron-right"
        label={t('common.next')}
        disabled={!next}
        onPress={() => onTurn(next.id)}
      />
    </Row>
  );
}
