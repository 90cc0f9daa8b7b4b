import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLivePart } from '../../hooks/services';
import { clockTime } from '../../formatters/time';
import { Fill, Headline, Row } from '../../Primitives';
import type { Recorder } from '../../services/recorder/Recorder';
import { PlayButton } from '../../widgets/PlayButton';
import { ProgressBar } from '../../widgets/ProgressBar';

const DOUBLE_TAP_MS = 300;

function Meter({ recorder }: { recorder: Recorder }): ReactElement {
  const time = useLivePart(recorder.progress, now =>
    clockTime(Math.floor(now?.seconds ?? 0)),
  );
  const level = useLivePart(
    recorder.progress,
    now => Math.round(25 * (now?.level ?? 0)) / 25,
  );
  return (
    <Row>
      <Headline role="timer">{time}</Headline>
      <Fill>
        <ProgressBar share={level} />
      </Fill>
    </Row>
  );
}

export function RecordControls({
  recorder,
  onRecord,
}: {
  recorder: Recorder;
  onRecord(): void;
}): ReactElement {
  const { t } = useTranslation();
  const recording = useLivePart(recorder.progress, now => now !== null);
  const stoppedAt = useRef(-Infinity);

  function record(): void {
    if (Date.now() - stoppedAt.current > DOUBLE_TAP_MS) {
      onRecord();
    }
  }

  function stop(): void {
    stoppedAt.current = Date.now();
    recorder.stop();
  }

  return (
    <>
      {recording && <Meter recorder={recorder} />}
      <PlayButton
        icon="microphone"
        label={t('recorder.record')}
        playing={recording}
        onPlay={record}
        onStop={stop}
      />
    </>
  );
}
