import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { chordName } from '../../formatters/songs';
import { useNames } from '../../hooks/useNames';
import { usePlayback } from '../../hooks/usePlayback';
import type { OpenSong } from '../../hooks/useSong';
import { chordPerformance } from '../../model/playback/performance';
import { isApproximate, withGrip } from '../../model/songs/arrangement';
import { transposeChord } from '../../model/theory/chords';
import type { Grip } from '../../model/theory/grips';
import { Body, Caption, Centred, Group, Row } from '../../Primitives';
import { ChordDiagram } from '../../widgets/ChordDiagram';
import { Touchable } from '../../widgets/Touchable';
import { GripThumbnail } from './GripThumbnail';

const Option = styled(Touchable)<{ $chosen: boolean }>`
  border: 2px solid
    ${({ theme, $chosen }) => ($chosen ? theme.accent : 'transparent')};
  border-radius: 4px;
  padding: 0 4px;
`;

interface Props {
  symbol: string;
  open: OpenSong;
  /** A chord would take the speaker from the song. */
  silent: boolean;
}

/** A chord's diagram, beside the fingerings that the song could use for it. */
export function GripChoice({ symbol, open, silent }: Props): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const sound = usePlayback();
  const { capo, grips: choices } = open.settings;
  const name = chordName(symbol, open.chordNames);
  const shape = open.shapes.get(symbol)!;
  const { grips, chosen } = open.voicings.get(symbol)!;

  function hear({ notes }: Grip): void {
    if (!silent) {
      sound.play(chordPerformance(notes));
    }
  }

  return (
    <Centred>
      {chosen ? (
        <Row>
          <ChordDiagram
            name={name}
            fingering={chosen}
            width={168}
            onPlay={() => hear(chosen)}
          />
          {grips.length > 1 && (
            <Group
              role="radiogroup"
              collapsable={false}
              aria-label={t('songs.gripsOf', { name })}
            >
              {grips.map((grip, i) => (
                <Option
                  key={i}
                  role="radio"
                  aria-label={t('songs.grip', { number: i + 1 })}
                  aria-checked={grip === chosen}
                  $chosen={grip === chosen}
                  onPress={() => {
                    open.change({ grips: withGrip(choices, shape, grip) });
                    hear(grip);
                  }}
                >
                  <GripThumbnail fingering={grip} />
                </Option>
              ))}
            </Group>
          )}
        </Row>
      ) : (
        <Body $centred>{t('music.noGrip', { chord: name })}</Body>
      )}
      {isApproximate(shape) && (
        <Caption $centred>
          {t('songs.nearestGrip', {
            name,
            grip: names.chord(shape.chord, open.shapeKey),
          })}
        </Caption>
      )}
      {capo > 0 && (
        <Caption $centred>
          {t('songs.soundsWithCapo', {
            capo,
            chord: names.chord(
              transposeChord(shape.chord, capo),
              open.soundingKey,
            ),
          })}
        </Caption>
      )}
    </Centred>
  );
}
