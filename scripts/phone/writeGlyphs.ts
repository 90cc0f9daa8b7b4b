import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import font from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import glyphs from '../../widgets/glyphs.json';

/** Adds the icons named as arguments. With none, drops those that the app no longer mentions. */
const added = process.argv.slice(2);
const unknown = added.filter(name => !Object.hasOwn(font, name));
if (unknown.length > 0) {
  console.error(`The icon font has no ${unknown.join(', ')}.`);
  process.exit(1);
}

const SOURCES = [
  'components',
  'content',
  'formatters',
  'hooks',
  'navigation',
  'widgets',
  ':!widgets/glyphs.json',
];
const mentioned = new Set(
  execFileSync(
    'git',
    ['grep', '--untracked', '-ohE', `['"][a-z0-9-]+['"]`, '--', ...SOURCES],
    { encoding: 'utf8' },
  ).split(/['"]/),
);
const wanted = Object.entries(font).filter(
  ([name]) =>
    added.includes(name) ||
    (name in glyphs && (added.length > 0 || mentioned.has(name))),
);
writeFileSync(
  'widgets/glyphs.json',
  `${JSON.stringify(Object.fromEntries(wanted), null, 2)}\n`,
);
