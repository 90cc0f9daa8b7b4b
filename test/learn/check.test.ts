import { LESSONS } from '../../content/lessons';
import { checkLessons } from '../../scripts/content/lessons/checkLessons';

/** Checks the lessons with each `from` in one of them changed to `to`. */
const checkSpoiled = (id, from, to) => () =>
  checkLessons(
    LESSONS.map(lesson =>
      lesson.id === id
        ? JSON.parse(JSON.stringify(lesson).replaceAll(from, to))
        : lesson,
    ),
  );

test('the bundled lessons pass', () => {
  expect(() => checkLessons(LESSONS)).not.toThrow();
});

// prettier-ignore
test.each([
  ['e7', 'course 5, fret 1', 'course 5, fret 3', 'no diagram has'],
  ['e7', '{E7} es', 'Mi7 es', '"Mi7" would not follow'],
  ['e7', '{E7} es', '{G7} es', 'different names'],
  ['e7', '{E7}', '{H7}', 'Unknown chord'],
  ['reading-a-diagram', '{A} minor', 'A minor', '"A" would not follow'],
  ['loose-wrist', 'a 60 BPM', 'a 70 BPM', 'different numbers'],
  ['loose-wrist', '"strokes"', '"elbow"', 'no such drawing'],
  ['e7', 'Am Am E7', 'Am C E7', 'C is played but not shown'],
  ['six-eight', /,"meter":"6\/8"(?=\}\},)/g, '', 'counts to six'],
  ['slurs-and-slides', '~', '', 'no example plays a slur'],
  ['major-and-minor-scales', '1.4', '1.3', 'does not play A harmonic minor'],
  ['plucking', '1.5 - - - 1.3', '1.5 - - - 1.1', 'not the whole melody'],
  ['plucking', '"tuneOf":"dos-palomitas",', '', 'No lesson teaches a whole melody'],
  ['tuning-safely', '"Tuner"', '"Simulation"', 'asks for Tuner and opens Simulation'],
  ['e7', /(two bars|dos compases)/g, '60 BPM, $1', 'names the tempo "60 BPM"'],
  ['e7', '"shapes":"E7 Am"', '"shapes":"E7 C"', 'opens {C} without asking'],
  ['zamba-and-chacarera', '"chacarera","bpm":75', '"chacarera","bpm":50', 'opens at "50 BPM"'],
  ['zamba-and-chacarera', '"chacarera","bpm"', '"cueca","bpm"', 'a strum that no example plays'],
  ['vals-and-pasillo', '"meter":"3/4"', '"meter":"2/4"', 'another meter'],
  ['major-and-minor-scales', 'harmonicMinor', 'minorPentatonic', 'minor pentatonic without asking'],
  ['strings-and-courses', '"shownOn":"strings",', '', 'uses tablature before'],
  ['strings-and-courses', 'Touch each', 'Pluck each', 'uses tuning before'],
  ['keeping-the-pulse', 'timing', 'fretboard', 'uses notes before'],
  ['g-and-g7', '"small barre",', '', 'uses small barre before'],
  ['first-huayno', 'dos-palomitas', 'ojos-azules', 'uses odd bars before'],
  ['first-huayno', 'dos-palomitas', 'el-condor-pasa', 'uses Em before'],
  ['carnavalito', 'quebrada-de-humahuaca', 'estudio-de-tinku', 'uses tinku before'],
  ['e7', '"teaches":["E7"', '"teaches":["E7","D"', 'claims to teach D'],
])('the build refuses %s with %s changed to %j', (id, from, to, reason) => {
  expect(checkSpoiled(id, from, to)).toThrow(reason);
});
