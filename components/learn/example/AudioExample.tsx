import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { exampleGrid } from '../../../content/lessons/exampleGrid';
import { useLatest } from '../../../hooks/useLatest';
import { usePlayback, usePreparedNotes } from '../../../hooks/usePlayback';
import { useProse } from '../../../hooks/useProse';
import { useLessonTuning } from '../../../hooks/useTuning';
import type { Example } from '../../../model/lessons/lesson';
import { strumPerformance } from '../../../model/lessons/strumExample';
import { tabPerformance } from '../../../model/lessons/tablature';
import { practised } from '../../../model/playback/performance';
import { Caption, Fill, Group, Row, Strong, Wrap } from '../../../Primitives';
import { Button, OptionButton } from '../../../widgets/Button';
import { PlayButton } from '../../../widgets/PlayButton';
import { NotesScore } from './NotesScore';
import { StrumScore } from './StrumScore';

const SPEEDS = [1, 0.75, 0.5];

export function AudioExample({
  example,
  width,
}: {
  example: Example;
  width: number;
}): ReactElement {
  const { t } = useTranslation();
  const prose = useProse();
  const { midi } = useLessonTuning();
  const { playing, play, stop } = usePlayback();
  const [loop, setLoop] = useState(false);
  const [speed, setSpeed] = useState(SPEEDS[0]);
  const choices = useLatest({ loop, speed });
  const sound = useMemo(
    () =>
      'tab' in example
        ? tabPerformance(example, midi)
        : strumPerformance(example, exampleGrid(example), midi),
    [example, midi],
  );
  usePreparedNotes(sound.notes);
  const percent = t('learn.percent', { percent: 100 * speed });

  return (
    <Group>
      <Row>
        <Fill>
          <Strong $tone="accent">
            {example.title ? prose(example.title) : t('learn.example')}
          </Strong>
        </Fill>
        <Caption>
          {t('music.bpm', { bpm: Math.round(speed * example.bpm) })}
        </Caption>
      </Row>
      <Wrap>
        <PlayButton
          grow
          compact
          label={t('learn.listen')}
          playing={playing}
          onPlay={() => play(practised(sound, choices))}
          onStop={stop}
        />
        <OptionButton
          grow
          compact
          role="switch"
          label={t('learn.loop')}
          checked={loop}
          onPress={() => setLoop(!loop)}
        />
        <Button
          grow
          compact
          rapid
          tone="outline"
          icon="speedometer"
          label={percent}
          aria-label={t('learn.speed', { percent })}
          onPress={() =>
            setSpeed(SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length])
          }
        />
      </Wrap>
      {'tab' in example ? (
        <NotesScore example={example} playing={playing} width={width} />
      ) : (
        <StrumScore example={example} playing={playing} />
      )}
    </Group>
  );
}
