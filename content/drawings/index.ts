import type { Drawing } from '../../model/lessons/drawing';
import chasquido from './chasquido.json';
import fingers from './fingers.json';
import firstSteps from './firstSteps.json';
import fullBarre from './fullBarre.json';
import hold from './hold.json';
import neck from './neck.json';
import parts from './parts.json';
import repertoire from './repertoire.json';
import smallBarre from './smallBarre.json';
import strokes from './strokes.json';
import strums from './strums.json';

export const DRAWINGS = {
  chasquido,
  fingers,
  firstSteps,
  fullBarre,
  hold,
  neck,
  parts,
  repertoire,
  smallBarre,
  strokes,
  strums,
} as Record<string, Drawing>;
