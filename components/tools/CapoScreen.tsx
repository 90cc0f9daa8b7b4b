import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { useNames } from '../../hooks/useNames';
import {
  useHomeKey,
  usePlayingTuning,
  useTuningCaption,
} from '../../hooks/useTuning';
import { gripsOf } from '../../model/theory/grips';
import { easiestCapos } from '../../model/theory/keys';
import { transposeKey, type Key } from '../../model/theory/spelling';
import { Caption, Group, Headline, Strong } from '../../Primitives';
import { CapoStepper } from '../../widgets/CapoStepper';
import { Choice } from '../../widgets/Choice';
import { KeyGrid } from '../../widgets/NoteGrid';
import { Screen } from '../../widgets/Screen';
import type { ScreenProps } from '../routes';
import { ChordTiles, Tile } from './ChordTiles';

const STARTING_POINTS = ['shapes', 'key'] as const;

const Answer = styled(Group)`
  flex-grow: 1;
`;

const Suggestion = styled(Tile)`
  padding: 4px 12px;
`;

function EasiestCapos({
  wanted,
  onChoose,
}: {
  wanted: Key;
  onChoose(shapes: Key, capo: number): void;
}): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const tuning = usePlayingTuning();
  return (
    <Answer>
      <Caption $centred>{t('tools.capo.easiestFirst')}</Caption>
      {easiestCapos(wanted, chord => gripsOf(chord, tuning).at(0)).map(
        ({ capo, key, chords }) => (
          <Suggestion key={capo} onPress={() => onChoose(key, capo)}>
            <Strong $centred>{t('music.capoAt', { count: capo })}</Strong>
            <Caption $centred>
              {t('tools.capo.shapesOf', {
                key: names.key(key),
                chords: chords.map(chord => names.chord(chord, key)).join(', '),
              })}
            </Caption>
          </Suggestion>
        ),
      )}
    </Answer>
  );
}

export function CapoScreen({ route }: ScreenProps<'Capo'>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const [from, setFrom] = useState<(typeof STARTING_POINTS)[number]>('shapes');
  const [key, setKey] = useState(useHomeKey());
  const [capo, setCapo] = useState(route.params?.capo ?? 2);

  function showShapes(shapes: Key, fret: number): void {
    setFrom('shapes');
    setKey(shapes);
    setCapo(fret);
  }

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
        <Answer>
          <CapoStepper capo={capo} onChange={setCapo} />
          <Headline $centred>
            {t('tools.capo.soundsIn', {
              key: names.key(transposeKey(key, capo)),
            })}
          </Headline>
          <ChordTiles shapes={key} capo={capo} />
        </Answer>
      ) : (
        <EasiestCapos wanted={key} onChoose={showShapes} />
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
