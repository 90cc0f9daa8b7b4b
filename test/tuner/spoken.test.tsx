import { AccessibilityInfo } from 'react-native';
import { press, startApp } from '../support/app';
import { Scene } from '../support/signals';

test.each([
  ['Tune', []],
  ['Chromatic', ['Tuner tools', /^Chromatic tuner/]],
])(
  '%s tells a screen reader the note and its distance, once for each pluck',
  async (_, way) => {
    const announce = jest.spyOn(
      AccessibilityInfo,
      'announceForAccessibilityWithOptions',
    );
    const { hear } = await startApp();
    for (const name of way) {
      await press(name);
    }
    announce.mockClear();
    for (const cents of [-40, -6, -6]) {
      await hear(new Scene(1.5).pluck(0.3, 76, { cents, seconds: 1 }));
    }
    expect(
      announce.mock.calls
        .map(([words]) => words)
        .filter(words => words.startsWith('E5')),
    ).toEqual(['E5, 40 cents low', 'E5, 6 cents low', 'E5, 6 cents low']);
  },
);
