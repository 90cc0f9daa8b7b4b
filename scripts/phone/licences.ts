import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

export const LICENCES_FILE = 'content/licences.json';

/** The About screen's notices, for the packages that these bundled files come from. Shared paragraphs are stored once. */
export function licenceNotices(sources: string[]): string {
  const folders = new Set(
    sources.flatMap(
      source => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(source)?.[0] ?? [],
    ),
  );
  const packages = new Map<
    string,
    { folder: string; licence: string; author?: string }
  >();
  for (const folder of [...folders].sort()) {
    const { name, license, author } = JSON.parse(
      readFileSync(join(folder, 'package.json'), 'utf8'),
    );
    packages.set(name, {
      folder,
      licence: license ?? '',
      author: author?.name ?? author,
    });
  }

  const paragraphs: string[] = [];
  const libraries = [...packages]
    .sort(([a], [b]) => a.localeCompare(b, 'en'))
    .map(([name, { folder, licence, author }]) => {
      const file = readdirSync(folder)
        .sort()
        .find(each => /^licen[cs]e/i.test(each));
      const notice = file
        ? readFileSync(join(folder, file), 'utf8')
        : [licence, author].filter(Boolean).join(', ');
      const text = notice
        .trim()
        .split(/\n\s*\n/)
        .map(raw => {
          const paragraph = raw.replace(/\s+/g, ' ').trim();
          return paragraphs.includes(paragraph)
            ? paragraphs.indexOf(paragraph)
            : paragraphs.push(paragraph) - 1;
        });
      return { name, licence, text };
    });
  const lines = (items: unknown[]): string =>
    `[\n${items.map(item => JSON.stringify(item)).join(',\n')}\n]`;
  return `{"libraries":${lines(libraries)},"paragraphs":${lines(paragraphs)}}\n`;
}
