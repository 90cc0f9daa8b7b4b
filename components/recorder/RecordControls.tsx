import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clockTime } from '../../formatters/time';
import { useLivePart, useService } from '../../hooks/services';
import { useHandler } from '../../hooks/useLatest';
import { useMetronome } from '../../hooks/useMetronome';
import { useTool } from '../../hooks/useTool';
import type { Beat } from '../../model/playback/metronome';
import { METRONOME_RANGE } from '../../model/theory/meter';
import { Fill, Headline, Row, Strong } from '../../Primitives';
import { Recorder } from '../../services/recorder/Recorder';
import { OptionButton } from '../../widgets/Button';
import { PlayButton } from '../../widgets/PlayButton';
import { ProgressBar } from '../../widgets/ProgressBar';
import { Stepper } from '../../widgets/Stepper';

function Meter(): ReactElement {
  const { progress } = useService(Recorder);
  const time = useLivePart(progress, now =>
    clockTime(Math.floor(now?.seconds ?? 0)),
  );
  const level = useLivePart(
    progress,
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
  suggestedBeat,
  onRecord,
}: {
  suggestedBeat?: Partial<Beat>;
  onRecord(): void;
}): ReactElement {
  const { t } = useTranslation();
  const recording = useTool('recording');
  const click = useMetronome(suggestedBeat);
  const { bpm, meter } = click.beat;
  const startClick = useHandler(click.start);
  const suggestedBpm = suggestedBeat?.bpm;
  useEffect(() => {
    if (suggestedBpm) {
      startClick();
    }
  }, [suggestedBpm, startClick]);

  return (
    <>
      {recording.running && <Meter />}
      {click.running && (
        <Stepper
          label={t('music.tempo')}
          value={bpm}
          range={METRONOME_RANGE}
          onChange={next => click.change({ bpm: next })}
        >
          <Strong $centred>
            {t('music.bpm', { bpm })} · {meter}
          </Strong>
        </Stepper>
      )}
      <Row>
        <OptionButton
          role="switch"
          icon="metronome"
          label={t('recorder.click')}
          checked={click.running}
          onPress={click.running ? click.stop : click.start}
        />
        <Fill>
          <PlayButton
            main
            icon="microphone"
            label={t('recorder.record')}
            playing={recording.running}
            onPlay={onRecord}
            onStop={recording.stop}
          />
        </Fill>
      </Row>
    </>
  );
}
