import type { StatedFact } from './facts';
import type { Token } from './tokens';

export interface Line {
  kind:
    | 'blank'
    /** A table's rule, a tuning, or a list or definition of chords. */
    | 'ignored'
    | 'sectionEnd'
    | 'unreadable'
    | 'fact'
    /** Nothing but a section's name. */
    | 'heading'
    /** Bars between barlines. */
    | 'grid'
    /** Chords with no barlines, perhaps above words. */
    | 'chords'
    /** Words with chords in brackets. */
    | 'inline'
    | 'words';
  text: string;
  /** Each column is a place in `text`, or in the words beneath. */
  tokens: Token[];
  heading?: string;
  /** The heading is a few words and a colon, as a line of a lyric may be. */
  mayBeSung?: boolean;
  stated?: StatedFact;
}
