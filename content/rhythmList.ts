import type { Rhythm } from '../model/playback/rhythm';
import data from './rhythms.json';

export const RHYTHMS = data as Rhythm[];
