export const DRILL_ICONS = {
  ear: 'ear-hearing',
  dictation: 'playlist-music',
  fretboard: 'grid',
  intervals: 'arrow-expand-vertical',
  changes: 'swap-horizontal',
  timing: 'metronome',
  rhythm: 'gesture-double-tap',
  scales: 'stairs',
  reading: 'music-clef-treble',
  strum: 'hand-wave-outline',
} as const;
