import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import font from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import lab from 'colord/plugins/lab';
import app from '../app.json';
import { chooseLanguage } from '../locales';
import { en } from '../locales/en';
import { es } from '../locales/es';
import * as fifths from '../model/theory/fifths';
import { dependencies, version } from '../package.json';
import { PALETTES, coloursOf } from '../Palettes';
import glyphs from '../widgets/glyphs.json';
import { openFromMore, press, shows, startApp } from './support/app';
import { fakePorts } from './support/fakePorts';

const read = path => readFileSync(path, 'utf8');
const filesIn = (folder, pattern) =>
  existsSync(folder)
    ? readdirSync(folder, { recursive: true })
        .filter(file => pattern.test(file))
        .map(file => `${folder}/${file}`)
    : [];
extend([a11y, lab]);

describe.each(['light', 'dark'])('in %s mode', mode => {
  test.each(PALETTES.map(({ name }, i) => [name, i + 1]))(
    '%s has 4.5:1 text and 3:1 outlines',
    (_, paletteId) => {
      const colours = coloursOf(paletteId, mode);
      for (const ground of [colours.page, colours.panel]) {
        const contrast = tone => colord(colours[tone]).contrast(ground);
        expect(
          ['text', 'dim', 'accent', 'good', 'waiting', 'bad'].filter(
            tone => contrast(tone) < 4.5,
          ),
        ).toEqual([]);
        expect(contrast('outline')).toBeGreaterThanOrEqual(3);
      }
    },
  );

  test('the twelve accents are plainly different', () => {
    const alike = PALETTES.flatMap((a, i) =>
      PALETTES.slice(i + 1)
        .filter(b => colord(a[mode]).delta(b[mode]) < 0.1)
        .map(b => `${a.name} ${b.name}`),
    );
    expect([PALETTES.length, alike]).toEqual([12, []]);
  });
});

test('each icon has its place in the bundled font', () => {
  expect(font).toMatchObject(glyphs);
});

test('the two catalogs have the same keys and placeholders', () => {
  const shape = catalog =>
    JSON.stringify(catalog, (_, value) =>
      typeof value === 'string'
        ? String(value.match(/{{\w+}}/g)?.sort())
        : value,
    );
  expect(shape(es)).toBe(shape(en));
});

test('the system language is the first of the phone’s that the app speaks', () => {
  expect(
    [['qu-PE', 'es-419', 'en'], ['fr-FR'], ['en-GB', 'es']].map(tags =>
      chooseLanguage('system', tags),
    ),
  ).toEqual(['es', 'en', 'en']);
});

test('no Android manifest in a release asks for the internet', () => {
  const manifests = [
    'android/app',
    ...Object.keys(dependencies).map(name => `node_modules/${name}/android`),
  ]
    .flatMap(folder => filesIn(`${folder}/src`, /AndroidManifest.*\.xml$/))
    .filter(path => !/src.(debug|androidTest)/.test(path));
  expect(manifests.length).toBeGreaterThan(10);
  expect(
    manifests.filter(path => read(path).includes('permission.INTERNET')),
  ).toEqual([]);
});

test('the linter refuses network calls, upward imports and a bare FlashList', () => {
  const input =
    "import '../dev/controls';\nfetch('x');\nglobalThis.fetch('x');\nexport const socket = new WebSocket('x');\nexport { FlashList } from '@shopify/flash-list';\n";
  const lint = [
    'node_modules/eslint/bin/eslint.js',
    '--stdin',
    '--stdin-filename=services/leak.ts',
    '--format=json',
  ];
  const [{ messages }] = JSON.parse(
    spawnSync(process.execPath, lint, { input }).stdout,
  );
  expect(
    messages.filter(({ severity }) => severity === 2).map(({ line }) => line),
  ).toEqual([1, 2, 3, 4, 5]);
});

test('the capture library writes no file and leaves the audio session alone', () => {
  const sources = filesIn(
    'node_modules/react-native-audio-record',
    /\.(java|m)$/,
  ).map(read);
  expect(sources).toHaveLength(3);
  expect(sources.join()).not.toMatch(
    /FileOutputStream|AudioFileCreate|AudioFileWrite|setCategory/,
  );
});

test('the capture library has what NativeEventEmitter asks of it on Android', () => {
  expect(
    filesIn('node_modules/react-native-audio-record', /Module\.java$/)
      .map(read)
      .join(),
  ).toMatch(
    /@ReactMethod\s+public void addListener.*@ReactMethod\s+public void removeListeners/s,
  );
});

test.each([
  'Info.plist',
  'en.lproj/InfoPlist.strings',
  'es.lproj/InfoPlist.strings',
])('%s gives the purposes that the App Store asks for', file => {
  expect(
    read(`ios/Clavija/${file}`).match(/NS\w+(?=UsageDescription)/g),
  ).toEqual(['NSMicrophone', 'NSPhotoLibrary']);
});

test('both phone projects carry the app’s version and nothing of the template’s name', () => {
  const files = [
    'android/app/src',
    'ios/Clavija',
    'ios/Clavija.xcodeproj',
  ].flatMap(folder =>
    filesIn(folder, /\.(xml|kt|swift|plist|pbxproj|xcscheme|storyboard)$/),
  );
  expect(
    files.filter(path => /hello|reactjs\.native|Powered by/i.test(read(path))),
  ).toEqual([]);
  expect(app.version).toBe(version);
  expect(read('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
  expect(read('ios/Clavija.xcodeproj/project.pbxproj')).toContain(
    `MARKETING_VERSION = ${version};`,
  );
});

test('a screen that throws shows a way back', async () => {
  jest.spyOn(fifths, 'signatureOf').mockImplementation(() => {
    throw new Error('broken');
  });
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await startApp();
  await openFromMore('Tools', 'Circle of fifths');
  logged.mockRestore();
  await press('Go back');
  shows('Metronome');
});

test('records that name unknown content are kept and do not count', async () => {
  const at = new Date().toISOString();
  const { storage } = await startApp(
    fakePorts({
      lessonProgress: [
        { lessonId: 'gone', completedAt: at },
        { lessonId: 'e7', completedAt: at },
      ],
      drillResults: [
        { id: '1', drillId: 'gone', difficulty: 1, score: 3, total: 10, at },
      ],
      favourites: [{ songId: 'gone', addedAt: at }],
      songPrefs: [{ songId: 'gone', transpose: 1, capo: 1, tempoPct: 100 }],
      customTunings: [
        { id: 'mine', name: 'Mine', baseId: 'gone', midi: Array(10).fill(60) },
      ],
      settings: { tuningId: 'mine' },
    }),
  );
  shows('Mine');
  await press('Learn', 'tab');
  shows('1/12');
  await press('Practice', 'tab');
  shows('Not played yet');
  await press('Songs', 'tab');
  await press('Favourite: Ojos azules', 'checkbox');
  expect(storage.record('favourites').map(({ songId }) => songId)).toEqual([
    'gone',
    'ojos-azules',
  ]);
});
