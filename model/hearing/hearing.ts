export type Room = 'fine' | 'loud' | 'silent';

/**
 * Why a reading cannot be trusted for a tick: two strings that disagree are
 * sounding, or a fainter string may have taken over from the plucked one.
 */
export type Doubt = 'twoStrings' | 'strayed';

/** The ten open strings, which a strum is measured against. */
export interface OpenStrings {
  midi: readonly number[];
  a4Hz: number;
}

/** One distinct note of the tuning, as it sounded in a strum. */
export interface StrumNote {
  midi: number;
  /** A value for each string that could be told apart, lowest first. None if the note was not heard. */
  cents: number[];
}

/** What one frame held. */
export interface Hearing {
  /** Sound heard up to the end of this frame, counted in samples. Gaps add nothing. */
  atMs: number;
  hz: number | null;
  /** A second string that disagrees with the first: near it, or near its octave. */
  otherHz: number | null;
  doubt: Doubt | null;
  /** Which pluck this is, from 1, and when it began. */
  pluck: number;
  pluckAtMs: number;
  /** Several courses were struck together and still ring. There is then no `hz`. */
  strumming: boolean;
  /** Given once for each strum, in the frame that ends its check. */
  strum: StrumNote[] | null;
  room: Room;
}
