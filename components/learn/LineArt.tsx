import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { useLanguage } from '../../hooks/useNames';
import type { Drawing } from '../../model/lessons/drawing';
import { DrawingLabel } from '../../widgets/DrawingLabel';

/** Left-handed mode mirrors all but the text. */
export function LineArt({
  drawing,
  width,
}: {
  drawing: Drawing;
  width: number;
}): ReactElement {
  const theme = useTheme();
  const language = useLanguage();
  const scale = width / drawing.width;
  const [origin, across] = theme.leftHanded ? [width, -scale] : [0, scale];
  return (
    <View>
      <Svg width={width} height={scale * drawing.height}>
        <G
          transform={`translate(${origin} 0) scale(${across} ${scale})`}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {drawing.shapes.map(({ d, ink, fill, weight = 2 }, i) => (
            <Path
              key={i}
              d={d}
              stroke={ink ? theme[ink] : 'none'}
              fill={fill ? theme[fill] : 'none'}
              strokeWidth={weight}
            />
          ))}
        </G>
      </Svg>
      {drawing.labels.map(({ at: [x, y], text, tone, size = 16 }, i) => (
        <DrawingLabel
          key={i}
          at={[origin + across * x, scale * y]}
          text={text[language]}
          tone={tone}
          size={scale * size}
        />
      ))}
    </View>
  );
}
