import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isOwn, type Entry } from '../../content/songbook';
import { chordName, type ChordNames } from '../../formatters/songs';
import { useLanguage, useNames } from '../../hooks/useNames';
import { useTuningCaption } from '../../hooks/useTuning';
import type { ChartProblem } from '../../model/chart/readChart';
import { isApproximate, type Shapes } from '../../model/songs/arrangement';
import { Caption } from '../../Primitives';

const MOST_LISTED = 5;
const LONGEST_QUOTE = 30;

/** The first few of what may be thousands. */
function Listing<Item>({
  items,
  tone,
  describe,
}: {
  items: Item[];
  tone?: 'bad';
  describe(item: Item): string;
}): ReactElement | null {
  const { t } = useTranslation();
  const more = items.length - MOST_LISTED;
  return items.length === 0 ? null : (
    <Caption $tone={tone}>
      {items.slice(0, MOST_LISTED).map(describe).join('\n')}
      {more > 0 && `\n${t('songs.andMore', { more })}`}
    </Caption>
  );
}

export function ChartProblems({
  problems,
}: {
  problems: ChartProblem[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Listing
      tone="bad"
      items={problems}
      describe={({ kind, line, text }) =>
        t(`songs.problems.${kind}`, {
          line,
          text:
            text.length > LONGEST_QUOTE
              ? `${[...text].slice(0, LONGEST_QUOTE).join('')}…`
              : text,
        })
      }
    />
  );
}

export function NearestGrips({
  shapes,
  shapeKey,
  chordNames,
}: Omit<Shapes, 'soundingKey'> & { chordNames: ChordNames }): ReactElement {
  const { t } = useTranslation();
  const names = useNames();
  return (
    <Listing
      items={[...shapes].filter(([, shape]) => isApproximate(shape))}
      describe={([symbol, { chord }]) =>
        t('songs.nearestGrip', {
          name: chordName(symbol, chordNames),
          grip: names.chord(chord, shapeKey),
        })
      }
    />
  );
}

/** Where a song and its chart come from, and the tuning that its grips are for. */
export function SongSource({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const origin = isOwn(entry) ? undefined : entry.origin;
  return (
    <Caption>
      {origin
        ? t('songs.origin', {
            place: origin.place[language],
            credit: origin.credit[language],
            source: origin.source[language],
          })
        : t(isOwn(entry) ? 'songs.yourOwn' : 'songs.study')}
      {`\n${useTuningCaption()}`}
    </Caption>
  );
}
