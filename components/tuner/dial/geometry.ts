import { NEEDLE_CENTS } from '../../../model/tuner/advice';
import type { Size } from '../../../hooks/useSize';

export const DIAL_HEIGHT = 148;

export interface DialGeometry extends Size {
  /** 1 at the smallest height; lettering and strokes grow with it. */
  scale: number;
  top: number;
  radius: number;
  radiansPerCent: number;
}

export function dialGeometry({ width, height }: Size): DialGeometry {
  const scale = Math.min(height / DIAL_HEIGHT, width / 280);
  const halfAngle = 0.6;
  return {
    width,
    height,
    scale,
    top: (height - scale * DIAL_HEIGHT) / 2 + 12 * scale,
    radius: (Math.min(width / 2, 190 * scale) - 20) / Math.sin(halfAngle),
    radiansPerCent: halfAngle / NEEDLE_CENTS,
  };
}

/** The point at `cents` on the scale, `inset` in from its edge. */
export function pointAt(
  dial: DialGeometry,
  cents: number,
  inset: number,
): [x: number, y: number] {
  const angle = cents * dial.radiansPerCent;
  const reach = dial.radius - inset * dial.scale;
  return [
    dial.width / 2 + reach * Math.sin(angle),
    dial.top + dial.radius - reach * Math.cos(angle),
  ];
}
