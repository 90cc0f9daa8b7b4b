import type { Lesson } from '../../model/lessons/lesson';
import stringsAndCourses from './01-strings-and-courses.json';
import tuningSafely from './02-tuning-safely.json';
import holdAndStrum from './03-hold-and-strum.json';
import looseWrist from './04-loose-wrist.json';
import readingADiagram from './05-reading-a-diagram.json';
import firstChange from './06-first-change.json';
import keepingThePulse from './07-keeping-the-pulse.json';
import e7 from './08-e7.json';
import fMajor from './09-f-major.json';
import gAndG7 from './10-g-and-g7.json';
import huaynoStrum from './11-huayno-strum.json';
import firstHuayno from './12-first-huayno.json';
import chasquido from './13-chasquido.json';
import carnavalito from './14-carnavalito.json';
import repique from './15-repique.json';
import saya from './16-saya.json';
import tinku from './17-tinku.json';
import sanjuanito from './18-sanjuanito.json';
import rinChilote from './19-rin-chilote.json';
import valsAndPasillo from './20-vals-and-pasillo.json';
import sixEight from './21-six-eight.json';
import bailecito from './22-bailecito.json';
import cuecaAndCachimbo from './23-cueca-and-cachimbo.json';
import zambaAndChacarera from './24-zamba-and-chacarera.json';
import notesToFifthFret from './25-notes-to-fifth-fret.json';
import tablatureAndStaff from './26-tablature-and-staff.json';
import barre from './27-barre.json';
import eMinorAndG from './28-e-minor-and-g.json';
import dMinorAndF from './29-d-minor-and-f.json';
import minorPentatonic from './30-minor-pentatonic.json';
import majorAndMinorScales from './31-major-and-minor-scales.json';
import plucking from './32-plucking.json';
import arpeggios from './33-arpeggios.json';
import slursAndSlides from './34-slurs-and-slides.json';
import upTheNeck from './35-up-the-neck.json';
import transposing from './36-transposing.json';
import tremolo from './37-tremolo.json';
import thirds from './38-thirds.json';
import kalampeo from './39-kalampeo.json';
import huaynoLilt from './40-huayno-lilt.json';
import introsAndEndings from './41-intros-and-endings.json';
import yaraviAndVidala from './42-yaravi-and-vidala.json';
import wholeCueca from './43-whole-cueca.json';
import wholeZamba from './44-whole-zamba.json';
import otherTemples from './45-other-temples.json';
import arrangeAndRecord from './46-arrange-and-record.json';

/** In teaching order. `npm run content` checks their shape. */
export const LESSONS = [
  stringsAndCourses,
  tuningSafely,
  holdAndStrum,
  looseWrist,
  readingADiagram,
  firstChange,
  keepingThePulse,
  e7,
  fMajor,
  gAndG7,
  huaynoStrum,
  firstHuayno,
  chasquido,
  carnavalito,
  repique,
  saya,
  tinku,
  sanjuanito,
  rinChilote,
  valsAndPasillo,
  sixEight,
  bailecito,
  cuecaAndCachimbo,
  zambaAndChacarera,
  notesToFifthFret,
  tablatureAndStaff,
  barre,
  eMinorAndG,
  dMinorAndF,
  minorPentatonic,
  majorAndMinorScales,
  plucking,
  arpeggios,
  slursAndSlides,
  upTheNeck,
  transposing,
  tremolo,
  thirds,
  kalampeo,
  huaynoLilt,
  introsAndEndings,
  yaraviAndVidala,
  wholeCueca,
  wholeZamba,
  otherTemples,
  arrangeAndRecord,
] as Lesson[];
