import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useHomeKey,
  usePlayingTuning,
  useTuningCaption,
} from '../../hooks/useTuning';
import { transposeChord } from '../../model/theory/chords';
import { chordsOfKey, easiestCapos } from '../../model/theory/keys';
import { transposeKey, type Key } from '../../model/theory/spelling';
import { Caption, Headline, Panel, Strong } from '../../Primitives';
import { CapoStepper } from '../../widgets/CapoStepper';
import { Choice } from '../../widgets/Choice';
import { KeyGrid } from '../../widgets/NoteGrid';
import { Screen } from '../../widgets/Screen';
import { useNames } from '../../hooks/useNames';
import { gripsOf } from '../../model/theory/grips';

const STARTING_POINTS = ['shapes', 'key'] as const;

function WhatSounds({ shapes }: { shapes: Key }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const [capo, setCapo] = useState(2);
  const sounding = transposeKey(shapes, capo);
  const changes = chordsOfKey(shapes).map(
    chord =>
      `${names.chord(chord, shapes)}\u00A0→\u00A0${names.chord(transposeChord(chord, capo), sounding)}`,
  );
  return (
    <>
      <Panel>
        <Headline $centred>
          {t('tools.capo.soundsIn', { key: names.key(sounding) })}
        </Headline>
        <Caption $centred>{changes.join(',  ')}</Caption>
      </Panel>
      <CapoStepper capo={capo} onChange={setCapo} />
    </>
  );
}

function EasiestCapos({ wanted }: { wanted: Key }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const tuning = usePlayingTuning();
  return (
    <Panel>
      {easiestCapos(wanted, chord => gripsOf(chord, tuning).at(0)).map(
        ({ capo, key, chords }) => (
          <View key={capo} accessible>
            <Strong>{t('music.capoAt', { count: capo })}</Strong>
            <Caption>
              {t('songs.shapesOf', { key: names.key(key) })}:{' '}
              {chords.map(chord => names.chord(chord, key)).join(', ')}
            </Caption>
          </View>
        ),
      )}
    </Panel>
  );
}

export function CapoScreen(): ReactElement {
  const { t } = useTranslation();
  const [from, setFrom] = useState<(typeof STARTING_POINTS)[number]>('shapes');
  const [key, setKey] = useState(useHomeKey());
  return (
    <Screen>
      <Choice
        label={t('tools.capo.from')}
        options={STARTING_POINTS}
        value={from}
        nameOf={each => t(`tools.capo.${each}.choice`)}
        onChange={setFrom}
      />
      {from === 'shapes' ? (
        <WhatSounds shapes={key} />
      ) : (
        <EasiestCapos wanted={key} />
      )}
      <KeyGrid
        label={t(`tools.capo.${from}.picker`)}
        value={key}
        onChange={setKey}
      />
      <Caption $centred>{useTuningCaption()}</Caption>
    </Screen>
  );
}
