import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useAppSelector } from '../../hooks/store';
import { sequence } from '../../model/range';
import { STRING_COUNT } from '../../model/theory/tuning';
import { selectSession } from '../../slices/tuning';

const HEIGHT = 7;
const STEP = { path: 'v3h4v3h22v-3h4v-3', width: 36, gap: 3 };

/** The stepped line that ends every header. Here it has a step for each string, filled by its tick. */
export const TickProgress = memo(() => {
  const theme = useTheme();
  const tuned = useAppSelector(state => selectSession(state).tuned);
  const marked = useAppSelector(state => selectSession(state).marked);
  const { path, width, gap } = STEP;
  return (
    <Svg
      aria-hidden
      width="100%"
      height={HEIGHT}
      viewBox={`0 -0.5 ${STRING_COUNT * width} ${HEIGHT}`}
      preserveAspectRatio="none"
    >
      <Path
        d={`M0 0${`h${gap}${path}h${gap}`.repeat(STRING_COUNT)}`}
        fill="none"
        stroke={theme.accent}
        strokeOpacity={0.75}
      />
      {sequence(STRING_COUNT)
        .filter(string => tuned[string])
        .map(string => {
          const colour = marked[string] ? theme.waiting : theme.good;
          return (
            <Path
              key={string}
              d={`M${string * width + gap} 0${path}Z`}
              fill={colour}
              stroke={colour}
            />
          );
        })}
    </Svg>
  );
});
