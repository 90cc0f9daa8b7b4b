import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { LICENCES_FILE, licenceNotices } from './licences';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const ICON_FONT =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';
const NOT_FOR_PHONES =
  /^(dev|test|scripts)\/|node_modules\/(react-native-web|react-dom|pitchy)\//;

const megabytes = (file: string): string =>
  `${(statSync(file).size / 1e6).toFixed(2)} MB`;

/** Builds a release bundle and its bytecode, and returns the files in it. */
function bundle(platform: string): string[] {
  const folder = join('build', platform);
  const script = join(folder, 'index.js');
  const bytecode = join(folder, 'index.hbc');
  mkdirSync(folder, { recursive: true });
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--assets-dest=${folder}`,
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
  ]);
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    [
      '-O',
      '-w',
      '-output-source-map',
      '-emit-binary',
      `-out=${bytecode}`,
      script,
    ],
  );

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${script}.map`, 'utf8'),
  );
  const files = sources.map(source =>
    relative('.', source).replaceAll('\\', '/'),
  );
  const strays = files.filter(source => NOT_FOR_PHONES.test(source));
  if (strays.length > 0) {
    throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  }
  console.log(
    `${platform}: ${sources.length} modules, ${megabytes(bytecode)} of Hermes bytecode`,
  );
  return files;
}

const notices = licenceNotices([
  ICON_FONT,
  ...['android', 'ios'].flatMap(bundle),
]);
if (process.argv.includes('--write-licences')) {
  writeFileSync(LICENCES_FILE, notices);
} else if (readFileSync(LICENCES_FILE, 'utf8') !== notices) {
  throw new Error(`${LICENCES_FILE} is stale: run npm run licences`);
}
