import { useState } from 'react';
import { byId } from '../content/byId';
import { RHYTHMS } from '../content/rhythmList';
import { gridOf } from '../model/playback/rhythm';
import { songPerformance } from '../model/playback/song';
import { USUAL_PARTS } from '../model/records/songs';
import { useLatest } from './useLatest';
import type { LoopChoice } from './useLoop';
import { usePlayback, usePreparedNotes } from './usePlayback';
import type { OpenSong } from './useSong';

export interface PlayAlong {
  playing: boolean;
  /** The bar to bring into view: the first to be played, and the top after the end. New each time. */
  place: { bar: number } | null;
  /** From the loop's first bar or the top, unless told. Starting beyond the loop ends it. */
  start(bar?: number): void;
  stop(): void;
}

export function usePlayAlong(
  { song, settings, voicings }: OpenSong,
  { loop, set: setLoop }: LoopChoice,
): PlayAlong {
  const { playing, play, stop } = usePlayback();
  const [place, setPlace] = useState<PlayAlong['place']>(null);
  const current = useLatest({
    parts: USUAL_PARTS,
    ...settings,
    voicings,
    loop,
  });
  usePreparedNotes([...voicings.values()].flatMap(({ notes }) => notes));
  return {
    playing,
    place,
    stop,
    start(bar = loop?.from ?? 0) {
      if (loop && bar > loop.to) {
        setLoop(null);
      }
      setPlace({ bar });
      play(
        songPerformance(
          song,
          gridOf(byId(RHYTHMS, song.rhythmId)),
          bar,
          current,
        ),
        finished => finished && setPlace({ bar: 0 }),
      );
    },
  };
}
