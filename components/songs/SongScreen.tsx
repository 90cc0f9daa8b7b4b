import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { isOwn, readSong, songOf, type Entry } from '../../content/songbook';
import { chordName } from '../../formatters/songs';
import { useHandler } from '../../hooks/useLatest';
import { useLoop } from '../../hooks/useLoop';
import { usePlayAlong } from '../../hooks/usePlayAlong';
import { useEntry, useOpenSong } from '../../hooks/useSong';
import { AS_WRITTEN, type SongSettings } from '../../model/records/songs';
import { Caption, Column, Group } from '../../Primitives';
import { Button } from '../../widgets/Button';
import { Dialog } from '../../widgets/Dialog';
import type { ScreenProps } from '../routes';
import { BarDialog } from './BarDialog';
import { Chart } from './chart/Chart';
import { USUAL_TYPE_SIZE } from './chart/measure';
import { FavouriteButton } from './FavouriteButton';
import { GripChoice } from './GripChoice';
import { GripStrip } from './GripStrip';
import { NoSong } from './NoSong';
import { SettingControl } from './SettingControl';
import { SongActions } from './SongActions';
import { SongFoot } from './SongFoot';
import { SongHead, type Setting } from './SongHead';
import { ChartProblems, NearestGrips, SongSource } from './SongNotes';

type Fold = Setting | 'actions';

/** The header, head, grips, foot and tabs. */
const AROUND_CHART = 310;

const Unfolded = styled(Group)`
  padding: 8px 16px;
  border-bottom-width: 2px;
  border-color: ${({ theme }) => theme.accent};
`;

const Notes = styled(Group)`
  padding: 8px 0 16px;
`;

function headerButtons(
  entry: Entry,
  label: string,
  onActions: () => void,
): () => ReactElement {
  return () => (
    <>
      <FavouriteButton song={entry} />
      <Button
        bare
        iconOnly
        icon="dots-vertical"
        label={label}
        onPress={onActions}
      />
    </>
  );
}

function OpenedSong({
  entry,
  fromLesson,
}: {
  entry: Entry;
  fromLesson?: SongSettings;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenSong(songOf(entry), fromLesson);
  const { song, settings, shapes, shapeKey, chordNames, voicings } = open;
  const choice = useLoop(null);
  const along = usePlayAlong(open, choice);
  const [unfolded, setUnfolded] = useState<Fold | null>(null);
  const [shownBar, showBar] = useState<number | null>(null);
  const [shownChord, showChord] = useState<string | null>(null);
  const toggle = useCallback(
    (fold: Fold) => setUnfolded(now => (now === fold ? null : fold)),
    [],
  );
  const onBar = useHandler((bar: number) =>
    choice.awaited ? choice.pick(bar) : showBar(bar),
  );

  useLayoutEffect(
    () =>
      navigation.setOptions({
        title: entry.title,
        headerRight: headerButtons(entry, t('songs.actions'), () =>
          toggle('actions'),
        ),
      }),
    [navigation, entry, t, toggle],
  );

  const inLesson = Boolean(fromLesson);
  const above = useMemo(
    () => (
      <>
        {inLesson && <Caption>{t('songs.fromLesson')}</Caption>}
        {isOwn(entry) && (
          <ChartProblems problems={readSong(entry).reading.problems} />
        )}
      </>
    ),
    [entry, inLesson, t],
  );
  const below = useMemo(
    () => (
      <Notes>
        <NearestGrips
          shapes={shapes}
          shapeKey={shapeKey}
          chordNames={chordNames}
        />
        <SongSource entry={entry} />
      </Notes>
    ),
    [entry, shapes, shapeKey, chordNames],
  );

  return (
    <Column>
      <SongHead
        open={open}
        playing={along.playing}
        unfolded={unfolded}
        onToggle={toggle}
      />
      {unfolded && (
        <Unfolded>
          {unfolded === 'actions' ? (
            <SongActions
              entry={entry}
              open={open}
              onDone={() => setUnfolded(null)}
            />
          ) : (
            <SettingControl setting={unfolded} open={open} />
          )}
        </Unfolded>
      )}
      {unfolded !== 'actions' && (
        <GripStrip
          shapes={shapes}
          voicings={voicings}
          chordNames={chordNames}
          onChord={showChord}
        />
      )}
      <Chart
        song={song}
        chordNames={chordNames}
        typeSize={USUAL_TYPE_SIZE}
        playing={along.playing}
        place={along.place}
        looped={choice.marked}
        surround={AROUND_CHART}
        above={above}
        below={below}
        onBar={onBar}
      />
      {song.bars.length > 0 && (
        <SongFoot
          open={open}
          along={along}
          choice={choice}
          onStand={() =>
            navigation.navigate('Stand', {
              songId: song.id,
              loop: choice.loop,
              fromLesson: fromLesson && settings,
            })
          }
        />
      )}
      {shownBar !== null && (
        <BarDialog
          bar={shownBar}
          open={open}
          playing={along.playing}
          onPlay={() => along.start(shownBar)}
          onLoop={() => choice.begin(shownBar)}
          onClose={() => showBar(null)}
        />
      )}
      {shownChord && (
        <Dialog
          title={chordName(shownChord, chordNames)}
          onClose={() => showChord(null)}
        >
          <GripChoice symbol={shownChord} open={open} silent={along.playing} />
        </Dialog>
      )}
    </Column>
  );
}

export function SongScreen({
  route: {
    params: { songId, transpose, tempoPct },
  },
}: ScreenProps<'Song'>): ReactElement {
  const entry = useEntry(songId);
  const fromLesson =
    (transpose ?? tempoPct) === undefined
      ? undefined
      : {
          ...AS_WRITTEN,
          transpose: transpose ?? 0,
          tempoPct: tempoPct ?? AS_WRITTEN.tempoPct,
        };
  return entry ? (
    // A loop or an open bar would not fit another song, or this one once edited.
    <OpenedSong
      key={[songId, transpose, tempoPct, isOwn(entry) && entry.chart].join()}
      entry={entry}
      fromLesson={fromLesson}
    />
  ) : (
    <NoSong />
  );
}
