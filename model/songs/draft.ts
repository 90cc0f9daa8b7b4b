import type { Facts } from '../chart/facts';
import { LINE_END } from '../chart/lines';
import type { ChartReading } from '../chart/readChart';
import type { Rhythm } from '../playback/rhythm';
import {
  CHART_LIMIT,
  isWithinChartLimit,
  type OwnSong,
} from '../records/songs';
import { checkName } from '../records/text';
import { readOwnSong, type ReadSong } from './ownSong';

/** As typed. */
export interface Fields {
  title: string;
  rhythmId: string;
  tempo: string;
  chart: string;
}

/** A song in the editor, with the reading of its last chart that was within the limit. */
export interface Draft extends ReadSong {
  fields: Fields;
  /** The player typed the title, so nothing in the chart replaces it. */
  titleIsTyped?: boolean;
}

export function draftOf(own: OwnSong, rhythms: Rhythm[]): Draft {
  const read = readOwnSong(own, rhythms);
  const { title, rhythmId, bpm } = read.song;
  return {
    ...read,
    fields: { title, rhythmId, tempo: String(bpm), chart: own.chart },
  };
}

/** A line of words above the first chord is taken for the title. */
function likelyTitle({ passages: [first], bars }: ChartReading): string {
  const isAbove = first?.beforeBar === 0 && !first.heading && bars.length > 0;
  return (isAbove && checkName(first.words).value) || '';
}

/** The title grows with its line as that is typed, and stays whole as it is rubbed out. */
function titleFrom(
  title: string,
  stated: string | undefined,
  likely: string,
): string {
  if (stated) {
    return title.startsWith(stated) ? title : stated;
  }
  return likely.startsWith(title) ? likely : title;
}

/** Only a line that is new or was altered fills its field, so the player can overrule it. */
function filledIn(
  { fields, titleIsTyped, reading: after }: Draft,
  before: Facts,
  rhythms: Rhythm[],
): Fields {
  const fresh = <Fact extends keyof Facts>(fact: Fact): Facts[Fact] =>
    after.facts[fact] === before[fact] ? undefined : after.facts[fact];
  const suited = rhythms
    .filter(({ meter }) => meter === fresh('meter'))
    .map(({ id }) => id);
  const keepsStrum = suited.length === 0 || suited.includes(fields.rhythmId);
  return {
    chart: fields.chart,
    title: titleIsTyped
      ? fields.title
      : titleFrom(fields.title, fresh('title'), likelyTitle(after)),
    rhythmId: fresh('rhythmId') ?? (keepsStrum ? fields.rhythmId : suited[0]),
    tempo: String(fresh('bpm') ?? fields.tempo),
  };
}

export function edited(
  draft: Draft,
  changed: Partial<Fields>,
  rhythms: Rhythm[],
): Draft {
  const typed = { ...draft.fields, ...changed };
  const { id, bpm } = draft.song;
  const titleIsTyped =
    changed.title === undefined ? draft.titleIsTyped : changed.title !== '';
  const read = (fields: Fields): Draft => ({
    fields,
    titleIsTyped,
    ...readOwnSong({ ...fields, id, bpm }, rhythms),
  });
  if (
    !isWithinChartLimit(typed.chart) ||
    (changed.chart ?? changed.rhythmId) === undefined
  ) {
    return { ...draft, fields: typed, titleIsTyped };
  }
  const next = read(typed);
  const fields = filledIn(next, draft.reading.facts, rhythms);
  return fields.rhythmId === typed.rhythmId && fields.title === typed.title
    ? { ...next, fields }
    : read(fields);
}

/** The first bar of the line that the caret is in. */
export function barAt({ fields, reading }: Draft, caret: number): number {
  const line =
    fields.chart.slice(0, Math.min(caret, CHART_LIMIT)).split(LINE_END).length -
    1;
  return reading.barsBeforeLine[line] ?? reading.bars.length;
}
