import advice from './advice.json';
import chords from './chords.json';
import common from './common.json';
import learn from './learn.json';
import menu from './menu.json';
import music from './music.json';
import practice from './practice.json';
import recorder from './recorder.json';
import screens from './screens.json';
import settings from './settings.json';
import songs from './songs.json';
import tools from './tools.json';
import tuner from './tuner.json';

export const en = {
  advice,
  chords,
  common,
  learn,
  menu,
  music,
  practice,
  recorder,
  screens,
  settings,
  songs,
  tools,
  tuner,
};
