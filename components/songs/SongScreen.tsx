import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { byId } from '../../content/byId';
import { RHYTHMS } from '../../content/rhythmList';
import { SONGS } from '../../content/songs';
import { useAppDispatch, useAppSelector } from '../../hooks/store';
import { usePlayback, usePreparedNotes } from '../../hooks/usePlayback';
import { usePlayingTuning, useTuningCaption } from '../../hooks/useTuning';
import { signed } from '../../formatters/numbers';
import { chordPerformance } from '../../model/playback/performance';
import { gridOf } from '../../model/playback/rhythm';
import { arrange, songPerformance } from '../../model/playback/song';
import {
  AS_WRITTEN,
  TEMPO_RANGE,
  TRANSPOSE_RANGE,
  type SongPrefs,
} from '../../model/records/songs';
import { transposeChord } from '../../model/theory/chords';
import type { ScreenProps } from '../routes';
import { Caption, Group, Heading, Strong } from '../../Primitives';
import { songPrefs } from '../../slices/lists';
import { CapoStepper } from '../../widgets/CapoStepper';
import { ChordDialog } from '../../widgets/ChordDialog';
import { NumberSlider } from '../../widgets/NumberSlider';
import { PlayButton } from '../../widgets/PlayButton';
import { Screen } from '../../widgets/Screen';
import { Stepper } from '../../widgets/Stepper';
import { StrumGrid } from '../../widgets/StrumGrid';
import { useLatest } from '../../hooks/useLatest';
import { useNames } from '../../hooks/useNames';
import { Chart } from './Chart';
import { SongHead } from './SongHead';

/** Leaves the row before in view. */
const ROOM_ABOVE_BAR = 80;

export function SongScreen({
  route: {
    params: { songId, ...suggested },
  },
}: ScreenProps<'Song'>): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  const dispatch = useAppDispatch();
  const tuning = usePlayingTuning();
  const tuningCaption = useTuningCaption();
  const song = byId(SONGS, songId);
  const rhythm = byId(RHYTHMS, song.rhythmId);
  const stored = useAppSelector(state =>
    state.songPrefs.find(each => each.songId === songId),
  );
  const prefs = stored ?? { ...AS_WRITTEN, ...suggested };
  const { transpose, capo, tempoPct } = prefs;
  const change = (changed: Partial<SongPrefs>): unknown =>
    dispatch(songPrefs.saved({ ...prefs, songId, ...changed }));

  const { soundingKey, shapeKey, grips } = useMemo(
    () => arrange(song, { transpose, capo }, tuning),
    [song, transpose, capo, tuning],
  );
  const chordNames = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(grips).map(([symbol, { shape }]) => [
          symbol,
          names.chord(shape, shapeKey),
        ]),
      ),
    [grips, shapeKey, names],
  );
  const bpm = (song.bpm * tempoPct) / 100;
  const current = useLatest({ bpm, grips });
  const along = usePlayback();
  const chordSound = usePlayback();
  const [opened, setOpened] = useState<string | null>(null);
  usePreparedNotes(Object.values(grips).flatMap(grip => grip.notes));

  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const animated = !useReducedMotion();
  const keepInView = useCallback(
    (bar: View) => {
      if (content.current) {
        bar.measureLayout(content.current, (_, y) =>
          scroll.current?.scrollTo({ y: y - ROOM_ABOVE_BAR, animated }),
        );
      }
    },
    [animated],
  );

  return (
    <Screen
      scrollRef={scroll}
      foot={
        <>
          <NumberSlider
            label={t('music.tempo')}
            valueText={t('songs.percent', { percent: tempoPct })}
            value={tempoPct}
            range={TEMPO_RANGE}
            step={5}
            onChange={value => change({ tempoPct: value })}
          />
          <PlayButton
            label={t('songs.playAlong')}
            playing={along.playing}
            onStop={along.stop}
            onPlay={() =>
              along.play(songPerformance(song, gridOf(rhythm), current))
            }
          />
        </>
      }
    >
      <Group ref={content} collapsable={false}>
        <SongHead song={song} soundingKey={soundingKey} bpm={bpm} />
        <Stepper
          label={t('songs.transpose')}
          value={transpose}
          range={TRANSPOSE_RANGE}
          onChange={value => change({ transpose: value })}
        >
          <Strong $centred>
            {t('songs.transpose')} {signed(transpose)}
          </Strong>
        </Stepper>
        <CapoStepper capo={capo} onChange={value => change({ capo: value })} />
        <Caption $centred>
          {capo > 0
            ? `${t('songs.shapesOf', { key: names.key(shapeKey) })} · ${tuningCaption}`
            : tuningCaption}
        </Caption>
        <Heading>{t('songs.strum', { name: rhythm.name })}</Heading>
        <StrumGrid grid={gridOf(rhythm)} />
        <Chart
          song={song}
          playing={along.playing}
          chordNames={chordNames}
          onChord={setOpened}
          onReach={keepInView}
        />
      </Group>
      {opened && (
        <ChordDialog
          name={chordNames[opened]}
          fingering={grips[opened].fingering}
          caption={
            capo > 0
              ? t('songs.soundsWithCapo', {
                  capo,
                  chord: names.chord(
                    transposeChord(grips[opened].shape, capo),
                    soundingKey,
                  ),
                })
              : tuningCaption
          }
          onPlay={() => chordSound.play(chordPerformance(grips[opened].notes))}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
