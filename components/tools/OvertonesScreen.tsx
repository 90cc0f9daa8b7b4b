import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLive } from '../../hooks/services';
import { useSetting } from '../../hooks/store';
import { useServiceWhileInFront } from '../../hooks/useServiceWhileInFront';
import { usePlayingTuning, useTuningCaption } from '../../hooks/useTuning';
import { oneDecimal, signed } from '../../formatters/numbers';
import { harmonicsOf } from '../../model/theory/overtones';
import { STRING_COUNT } from '../../model/theory/tuning';
import { Caption, Inset, Strong } from '../../Primitives';
import { SustainedTone } from '../../services/sound/SustainedTone';
import { ListRow } from '../../widgets/ListRow';
import { Screen } from '../../widgets/Screen';
import { Stepper } from '../../widgets/Stepper';
import { useNames } from '../../hooks/useNames';
import { StandingWave } from './StandingWave';

const TONE_SECONDS = 1.5;

export function OvertonesScreen(): ReactElement {
  const { t } = useTranslation();
  const decimalMark = t('common.decimalMark');
  const names = useNames();
  const tuning = usePlayingTuning();
  const [a4Hz] = useSetting('a4Hz');
  const [string, setString] = useState(2);
  const [shown, setShown] = useState(2);
  const tone = useServiceWhileInFront(SustainedTone);
  const sounding = useLive(tone.hz);

  return (
    <Screen flush foot={<StandingWave order={shown} />}>
      <Inset>
        <Stepper
          label={t('tools.string')}
          value={string}
          range={{ min: 0, max: STRING_COUNT - 1 }}
          onChange={next => {
            tone.stop();
            setString(next);
          }}
        >
          <Strong $centred>
            {t('tuner.peg', {
              string: string + 1,
              note: names.string(tuning, string),
            })}
          </Strong>
        </Stepper>
        <Caption $centred>{useTuningCaption()}</Caption>
      </Inset>
      {harmonicsOf(tuning.midi[string], a4Hz).map(
        ({ order, hz, midi, cents, fret }) => (
          <ListRow
            key={order}
            icon={hz === sounding ? 'volume-high' : 'play'}
            highlighted={order === shown}
            title={t('tools.harmonic', {
              order,
              hz: oneDecimal(hz, decimalMark),
            })}
            details={[
              t('tools.nearest', {
                note: names.pitch(midi),
                cents: signed(cents),
              }),
              fret === null
                ? t('tools.openString')
                : t('tools.touchAt', {
                    fret: Number.isInteger(fret)
                      ? fret
                      : oneDecimal(fret, decimalMark),
                  }),
            ]}
            onPress={() => {
              setShown(order);
              tone.play(hz, TONE_SECONDS);
            }}
          />
        ),
      )}
    </Screen>
  );
}
