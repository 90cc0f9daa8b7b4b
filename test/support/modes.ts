/** One of the sinusoids that make up a partial, against the plain partial. */
interface Mode {
  hz: number;
  dbPerSecond: number;
  size: number;
  phase: number;
}

export type Modes = (order: number, hz: number) => Mode[];

export const ALONE: Mode = { hz: 0, dbPerSecond: 0, size: 1, phase: 0 };

const DB_PER_NEPER = 20 / Math.LN10;
const hzApart = (hz: number, cents: number) => hz * (2 ** (cents / 1200) - 1);

/** A second line beside each of the first partials, so many cents from it. */
export const doubled =
  (cents: number[], db: number): Modes =>
  (order, hz) =>
    order > cents.length
      ? [ALONE]
      : [
          ALONE,
          {
            ...ALONE,
            hz: hzApart(hz, cents[order - 1]),
            size: 10 ** (db / 20),
          },
        ];

/**
 * Two strings on a bridge that yields, and so takes `loss` nepers a second from their sum.
 * The partner is `cents` away and starts at `struck` times the first one's size.
 * These are the modes of a' = -loss (a + b), b' = i·detune·b - loss (a + b), heard as a + b.
 */
export const coupled =
  (cents: number, struck: number, loss = 1): Modes =>
  (_, hz) => {
    const half = Math.PI * hzApart(hz, cents);
    const gap = loss ** 2 - half ** 2;
    return [1, -1].map(sign => {
      const rootRe = sign * Math.sqrt(Math.max(0, gap));
      const rootIm = sign * Math.sqrt(Math.max(0, -gap));
      const [startRe, startIm] = [-loss * (1 + struck), half * (struck - 1)];
      const re =
        1 + struck + (startRe * rootRe + startIm * rootIm) / Math.abs(gap);
      const im = (startIm * rootRe - startRe * rootIm) / Math.abs(gap);
      return {
        hz: (half + rootIm) / (2 * Math.PI),
        dbPerSecond: -DB_PER_NEPER * rootRe,
        size: Math.hypot(re, im) / 2,
        phase: Math.atan2(im, re),
      };
    });
  };
