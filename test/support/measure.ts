export const peakOf = (samples: Float32Array) =>
  samples.reduce((peak, x) => Math.max(peak, x, -x), 0);

/** The largest jump from one sample to the next: a pop shows here. */
export const roughnessOf = (samples: Float32Array) =>
  peakOf(samples.subarray(1).map((x, i) => x - samples[i]));

/** The frequency of the partial nearest `hz`, from its phase at two moments. It shares no code with the app. */
export function measureHz(
  samples: ArrayLike<number>,
  rate: number,
  hz: number,
) {
  const { PI, cos, sin, atan2, round } = Math;
  const omega = (2 * PI * hz) / rate;
  const phaseAt = start => {
    let re = 0;
    let im = 0;
    for (let i = 0; i < 8192; i++) {
      const x = samples[start + i] * sin((PI * i) / 8192) ** 2;
      re += x * cos(omega * (start + i));
      im -= x * sin(omega * (start + i));
    }
    return atan2(im, re) / (2 * PI);
  };
  const turns = phaseAt(1256) - phaseAt(1000);
  return hz + ((turns - round(turns)) * rate) / 256;
}
