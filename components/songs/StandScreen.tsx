import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { songOf } from '../../content/songbook';
import { useSetting } from '../../hooks/store';
import { useHandler } from '../../hooks/useLatest';
import { useLoop } from '../../hooks/useLoop';
import { usePlayAlong } from '../../hooks/usePlayAlong';
import { useEntry, useOpenSong } from '../../hooks/useSong';
import { useTitle } from '../../hooks/useTitle';
import { STAND_TYPE_RANGE } from '../../model/records/settings';
import type { Song } from '../../model/songs/song';
import { Centred, Fill, Row } from '../../Primitives';
import { Icon } from '../../widgets/Icon';
import { PlayButton } from '../../widgets/PlayButton';
import { Stepper } from '../../widgets/Stepper';
import type { Routes, ScreenProps } from '../routes';
import { Chart } from './chart/Chart';
import { CountIn } from './CountIn';
import { NoSong } from './NoSong';

const TYPE_STEP = 6;
/** The header and the controls. */
const AROUND_CHART = 120;

const Controls = styled(Row)`
  justify-content: space-between;
  padding: 8px;
  border-top-width: 1px;
  border-color: ${({ theme }) => theme.divider};
`;

const TypeSize = styled.View`
  width: 148px;
`;

const Play = styled(PlayButton)`
  flex: 1;
  max-width: 240px;
`;

function Stand({
  song,
  loop,
  fromLesson,
}: Routes['Stand'] & { song: Song }): ReactElement {
  const { t } = useTranslation();
  const [typeSize, setTypeSize] = useSetting('standTypeSize');
  const open = useOpenSong(song, fromLesson);
  const choice = useLoop(loop);
  const along = usePlayAlong(open, choice);
  useTitle(song.title);
  return (
    <Fill>
      <Chart
        song={song}
        chordNames={open.chordNames}
        typeSize={typeSize}
        playing={along.playing}
        place={along.place}
        looped={choice.marked}
        surround={AROUND_CHART}
        onBar={useHandler(along.start)}
      />
      <Controls>
        <TypeSize>
          <Stepper
            label={t('songs.typeSize')}
            value={typeSize}
            range={STAND_TYPE_RANGE}
            step={TYPE_STEP}
            onChange={setTypeSize}
          >
            <Centred>
              <Icon name="format-size" />
            </Centred>
          </Stepper>
          {along.playing && <CountIn song={song} />}
        </TypeSize>
        <Play
          main
          iconOnly
          label={t('songs.playAlong')}
          playing={along.playing}
          onPlay={along.start}
          onStop={along.stop}
        />
      </Controls>
    </Fill>
  );
}

/** The chart alone, large enough to read from a music stand. A tap on a bar plays from it. */
export function StandScreen({
  route: { params },
}: ScreenProps<'Stand'>): ReactElement {
  const entry = useEntry(params.songId);
  return entry ? <Stand {...params} song={songOf(entry)} /> : <NoSong />;
}
