import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const dot = (x: number, y: number, r: number = 6): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

/** On a square of 96: faint lines, then the outline, then what is filled. */
const DRAWINGS = {
  Chords: {
    faint: 'M16 34h64M16 52h64M16 70h64M16 88h64',
    line: 'M16 16v72M32 16v72M48 16v72M64 16v72M80 16v72M16 13h64v3h-64Z',
    solid: dot(32, 43) + dot(64, 43) + dot(48, 61) + dot(80, 61),
  },
  Simulation: {
    faint: 'M44 29h8M44 35h8M44 41h8M46.5 22v60M49.5 22v60',
    line:
      'M44 47c-9 0-12 5-12 10c0 4 3 6 3 9s-7 6-7 14c0 9 9 14 20 14s20-5 20-14c0-8-7-11-7-14s3-5 3-9c0-5-3-10-12-10' +
      'M44 52v-30l-3-19h14l-3 19v30ZM41 83h14M37 7h4M38 12h4M39 17h4M55 7h4M54 12h4M53 17h4',
    solid: dot(48, 63, 5.5),
  },
  Tools: {
    faint: 'M48 20v44M44 26h8M44 36h8M44 46h8',
    line: 'M38 10h20l18 78h-56ZM24 70h48M48 70l30-48',
    solid: dot(70, 35),
  },
  Settings: {
    faint: 'M12 24h72M12 48h72M12 72h72',
    line: 'M12 24h50M12 48h20M12 72h40',
    solid: dot(62, 24, 8) + dot(32, 48, 8) + dot(52, 72, 8),
  },
};

export function MenuDrawing({
  name,
  size,
}: {
  name: keyof typeof DRAWINGS;
  size: number;
}): ReactElement {
  const { outline, text, accent } = useTheme();
  const { faint, line, solid } = DRAWINGS[name];
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox="0 0 96 96"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={faint} stroke={outline} />
      <Path d={line} stroke={text} strokeWidth={2} />
      <Path d={solid} fill={accent} />
    </Svg>
  );
}
