import { neckLayout } from '../../model/simulation/layout';
import { NeckTouches } from '../../model/simulation/NeckTouches';

const UP = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];
const OPEN = [0, 0, 0, 0, 0];
const BODY = 350;
const layout = neckLayout(400, 500, 1);
const { courseY, stringY, wireX } = layout;
const fretX = fret => (wireX[fret - 1] + wireX[fret]) / 2;
const on = (course, fret) => ({ id: 2, x: fretX(fret), y: courseY[course] });
const swipe = (neck, x, ys, id = 1) => [
  ...neck.down({ id, x, y: ys[0] }, layout),
  ...ys.slice(1, -1).flatMap(y => neck.move({ id, x, y }, layout)),
  ...neck.up({ id, x, y: ys.at(-1) }, layout),
];
const slowly = (from, to) =>
  Array.from({ length: to - from + 1 }, (_, y) => from + y);

test.each([
  ['the body, from clear above the neck', BODY, 1],
  ['the body, from its first string', BODY, layout.top + 2],
  ['the frets, from clear above the neck', fretX(2), 1],
  ['the frets, from their edge', fretX(2), layout.top + 2],
])(
  'a swipe over %s sounds each string once, however fast, in either direction',
  (_, x, from) => {
    for (const path of [slowly(from, 500 - from), [from, 500 - from]]) {
      const neck = new NeckTouches();
      expect(swipe(neck, x, path)).toEqual(UP.toReversed());
      expect(swipe(neck, x, path.toReversed())).toEqual(UP);
      expect(neck.frets()).toEqual(OPEN);
    }
  },
);

test('a tap plucks one string, and a tap beside the neck does nothing', () => {
  const neck = new NeckTouches();
  expect(stringY.map(y => swipe(neck, BODY, [y - 1, y + 1]))).toEqual(
    UP.map(string => [string]),
  );
  expect([BODY, fretX(1)].flatMap(x => swipe(neck, x, [20, 21]))).toEqual([]);
  expect(neck.frets()).toEqual(OPEN);
});

test('a fret held through a strum comes up with the finger; a tapped one stays until tapped again', () => {
  const neck = new NeckTouches();
  const { x, y } = on(4, 2);
  neck.down(on(4, 2), layout);
  swipe(neck, BODY, [1, 499]);
  expect(neck.frets()).toEqual([0, 0, 0, 0, 2]);
  neck.up(on(4, 2), layout);
  expect(neck.frets()).toEqual(OPEN);
  swipe(neck, x, [y, y + 8]);
  expect(neck.frets()).toEqual([0, 0, 0, 0, 2]);
  swipe(neck, x, [y, y + 2]);
  expect(neck.frets()).toEqual(OPEN);
});

test('a held finger that slides takes its fret along, and does not strum', () => {
  const neck = new NeckTouches();
  neck.down(on(2, 1), layout);
  neck.move({ ...on(2, 3), y: courseY[2] + 32 }, layout);
  expect(neck.frets()).toEqual([0, 0, 3, 0, 0]);
  swipe(neck, BODY, [1, 499]);
  expect(neck.move(on(1, 1), layout)).toEqual([]);
  expect(neck.frets()).toEqual([0, 1, 0, 0, 0]);
});

test('a short swipe over the frets sounds what it crosses and presses nothing', () => {
  const neck = new NeckTouches();
  const path = slowly(stringY[5] - 3, stringY[4] + 3);
  expect(swipe(neck, fretX(2), path)).toEqual([5, 4]);
  expect(neck.frets()).toEqual(OPEN);
});

test.each([
  [320, 400],
  [390, 676],
  [568, 265],
  [844, 335],
  [820, 1012],
])(
  'at %d×%d a finger fits each fret, with room left to strum',
  (width, height) => {
    const wires = neckLayout(width, height, 1).wireX;
    expect(wires.at(-1) - wires.at(-2)).toBeGreaterThan(38);
    expect(width - wires.at(-1)).toBeGreaterThan(110);
    const { firstFret, fretCount } = neckLayout(width, height, 99);
    expect(firstFret + fretCount - 1).toBe(12);
  },
);
