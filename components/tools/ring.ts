/** The point at an hour of a clock face of this size, with `radius` as a share of the size. */
export function pointOnRing(
  size: number,
  hour: number,
  radius: number,
): [x: number, y: number] {
  const angle = (hour * Math.PI) / 6;
  return [
    size * (0.5 + radius * Math.sin(angle)),
    size * (0.5 - radius * Math.cos(angle)),
  ];
}

/** As large as the window allows beside `reserved` points of other things, and never too small to tap. */
export function ringSize(
  window: { width: number; height: number },
  reserved: number,
): number {
  return Math.min(
    window.width - 32,
    Math.max(264, window.height - reserved),
    600,
  );
}

/** The reverse of `pointOnRing`, to the nearest hour. */
export function placeOnRing(
  size: number,
  x: number,
  y: number,
): { hour: number; radius: number } {
  const across = x / size - 0.5;
  const up = 0.5 - y / size;
  return {
    hour: Math.round((6 * Math.atan2(across, up)) / Math.PI),
    radius: Math.hypot(across, up),
  };
}
