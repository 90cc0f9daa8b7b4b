import { useMemo, useState } from 'react';
import type { Loop } from '../model/playback/song';
import type { BarRun } from '../model/songs/rows';

export interface LoopChoice {
  loop: Loop | null;
  /** The end that the next tap on a bar sets. */
  awaited: 'first' | 'last' | null;
  /** The loop's bars, or its first while the last is awaited. */
  marked: BarRun | null;
  begin(firstBar?: number): void;
  pick(bar: number): void;
  set(run: BarRun | null): void;
  setFaster(faster: boolean): void;
}

export function useLoop(initial: Loop | null): LoopChoice {
  const [{ awaited, marked }, setChoice] = useState<
    Pick<LoopChoice, 'awaited' | 'marked'>
  >({
    awaited: null,
    marked: initial,
  });
  const [faster, setFaster] = useState(initial?.faster ?? false);
  const set = (run: BarRun | null): void =>
    setChoice({ awaited: null, marked: run });
  const begin = (bar?: number): void =>
    setChoice(
      bar === undefined
        ? { awaited: 'first', marked: null }
        : { awaited: 'last', marked: { from: bar, to: bar } },
    );
  return {
    loop: useMemo(
      () => (marked && !awaited ? { ...marked, faster } : null),
      [marked, awaited, faster],
    ),
    awaited,
    marked,
    begin,
    set,
    setFaster,
    pick: bar =>
      marked
        ? set({
            from: Math.min(bar, marked.from),
            to: Math.max(bar, marked.to),
          })
        : begin(bar),
  };
}
