import type { Size } from '../../../hooks/useSize';
import type { Box } from '../box';

export const LEAST_HEIGHT = 124;
const HALF_ANGLE = 1;
const MARGIN = 12;
/** A short dial keeps its width by flattening, up to this much. */
const FLATTEST = 2;
const STRIP_HEIGHT = 84;
/** A dial that the strip would leave shorter than this keeps its height, and the trace takes a corner. */
const LEAST_OVER_STRIP = 190;

type Point = [x: number, y: number];

export interface DialGeometry extends Size {
  /** About 1 on a tall phone; lettering and strokes grow with it. */
  scale: number;
  pivot: Point;
  hubRadius: number;
  /** The rim is an ellipse round the pivot. */
  rimAcross: number;
  rimUp: number;
  /** Either side of the hub, under the rim's ends. */
  left: Box;
  right: Box;
  /** The full-width place for the trace, if one is wanted and there is room. */
  strip: Box | null;
}

/** The height at which the rim is a circle. More would only be empty. */
export function fullHeight(width: number, withTrace: boolean): number {
  return Math.min(0.74 * width, 460) + (withTrace ? STRIP_HEIGHT : 0);
}

export function dialGeometry(size: Size, withTrace: boolean): DialGeometry {
  const { width } = size;
  const hasStrip = withTrace && size.height - STRIP_HEIGHT >= LEAST_OVER_STRIP;
  const height = size.height - (hasStrip ? STRIP_HEIGHT : 0);
  const scale = Math.min(width / 360, 0.28 + height / 380);
  const hubRadius = 56 * scale;
  const pivotY = height - hubRadius - 4 * scale;
  const widest = (width / 2 - MARGIN) / Math.sin(HALF_ANGLE);
  const rimUp = Math.min(widest, pivotY - 4 - MARGIN * scale);
  const sideHeight = 80 * scale;
  const side = {
    top: height - sideHeight - 10 * scale * scale,
    width: width / 2 - hubRadius - MARGIN - 6,
    height: sideHeight,
  };
  return {
    width,
    height,
    scale,
    pivot: [width / 2, pivotY],
    hubRadius,
    rimAcross: Math.min(widest, FLATTEST * rimUp),
    rimUp,
    left: { ...side, left: MARGIN },
    right: { ...side, left: width - MARGIN - side.width },
    strip: hasStrip
      ? {
          left: MARGIN,
          top: height + MARGIN,
          width: width - 2 * MARGIN,
          height: STRIP_HEIGHT - MARGIN,
        }
      : null,
  };
}

/** The direction, clockwise from upright, and the distance from the pivot to a place on the rim. */
export function rayTo(
  { rimAcross, rimUp }: Pick<DialGeometry, 'rimAcross' | 'rimUp'>,
  place: number,
): { angle: number; length: number } {
  'worklet';
  const across = rimAcross * Math.sin(place * HALF_ANGLE);
  const up = rimUp * Math.cos(place * HALF_ANGLE);
  return { angle: Math.atan2(across, up), length: Math.hypot(across, up) };
}

/** The point on the needle's line to a place, `inset` in from the rim. */
export function pointAt(
  dial: DialGeometry,
  place: number,
  inset: number,
): Point {
  const { angle, length } = rayTo(dial, place);
  const reach = length - inset * dial.scale * (length / dial.rimUp);
  const [x, y] = dial.pivot;
  return [x + reach * Math.sin(angle), y - reach * Math.cos(angle)];
}
