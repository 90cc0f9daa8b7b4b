import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useNames } from '../../../hooks/useNames';
import { COURSES } from '../../../model/theory/neck';
import {
  TEMPLE_NATURAL,
  courseOf,
  gaugeOf,
} from '../../../model/theory/tuning';
import { DrawingLabel } from '../../../widgets/DrawingLabel';

const TOP = 28;
const COURSE_GAP = 44;
const PAIR_GAP = 14;
const BOTTOM = TOP + COURSES.length * COURSE_GAP;
/** Shares of the width, from the body's side to the nut's. */
const ACROSS = {
  strings: 0.08,
  neck: 0.13,
  frets: [0.2, 0.35, 0.51],
  nut: 0.68,
  courses: 0.78,
  notes: 0.93,
};

const courseY = (course: number): number =>
  BOTTOM - (course + 0.5) * COURSE_GAP;
const stringY = (string: number): number =>
  courseY(courseOf(string)) + (string % 2 ? -0.5 : 0.5) * PAIR_GAP;

/** The neck of a charango being played, seen from the front. */
export function NumberedStrings({
  sounding,
  width,
}: {
  sounding?: number;
  width: number;
}): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const notes = useNames().openCourses({ midi: TEMPLE_NATURAL });
  const xOf = (share: number): number =>
    width * (theme.leftHanded ? 1 - share : share);
  const along = (y: number): string =>
    `M${xOf(ACROSS.neck)} ${y}H${xOf(ACROSS.nut)}`;
  const across = (share: number): string => `M${xOf(share)} ${TOP}V${BOTTOM}`;
  const middle = (ACROSS.neck + ACROSS.nut) / 2;
  const headings = [
    ['string', ACROSS.strings, TOP - 16],
    ['chin', middle, TOP - 16],
    ['course', ACROSS.courses, TOP - 16],
    ['note', ACROSS.notes, TOP - 16],
    ['floor', middle, BOTTOM + 16],
  ] as const;
  const spoken = COURSES.map(course =>
    t('learn.strings.spoken', {
      course: course + 1,
      first: 2 * course + 1,
      second: 2 * course + 2,
      note: notes[course],
    }),
  );

  return (
    <View accessible role="img" aria-label={spoken.join(' ')}>
      <Svg
        width={width}
        height={BOTTOM + TOP}
        stroke={theme.outline}
        strokeWidth={2}
      >
        <Path
          d={along(TOP) + along(BOTTOM) + ACROSS.frets.map(across).join('')}
        />
        <Path d={across(ACROSS.nut)} strokeWidth={8} />
        {TEMPLE_NATURAL.map((_, string) => (
          <Path
            key={string}
            d={along(stringY(string))}
            stroke={courseOf(string) === sounding ? theme.accent : theme.text}
            strokeWidth={gaugeOf(TEMPLE_NATURAL, string) === 'thick' ? 4 : 1.5}
          />
        ))}
        {COURSES.map(course => (
          <Circle
            key={course}
            cx={xOf(ACROSS.courses)}
            cy={courseY(course)}
            r={16}
            stroke={theme.accent}
            fill={course === sounding ? theme.accent : theme.page}
          />
        ))}
      </Svg>
      {headings.map(([name, share, y]) => (
        <DrawingLabel
          key={name}
          at={[xOf(share), y]}
          text={t(`learn.strings.${name}`)}
          size={14}
          tone="dim"
        />
      ))}
      {TEMPLE_NATURAL.map((_, string) => (
        <DrawingLabel
          key={string}
          at={[xOf(ACROSS.strings), stringY(string)]}
          text={string + 1}
          size={14}
        />
      ))}
      {COURSES.map(course => (
        <Fragment key={course}>
          <DrawingLabel
            at={[xOf(ACROSS.courses), courseY(course)]}
            text={course + 1}
            size={20}
            tone={course === sounding ? 'page' : 'text'}
          />
          <DrawingLabel
            at={[xOf(ACROSS.notes), courseY(course)]}
            text={notes[course]}
            size={20}
          />
        </Fragment>
      ))}
    </View>
  );
}
