import { writeFileSync } from 'node:fs';
import { CHORDS_FILE, chordTable } from './chordTable';

writeFileSync(CHORDS_FILE, chordTable());
