import { memo, useEffect, useState } from 'react';
import { useService } from '../../../hooks/services';
import { StringTuner } from '../../../services/StringTuner';
import { boxAround } from '../box';
import { Ripple } from '../Ripple';
import type { HeadstockGeometry } from './geometry';

const ROW_MS = 90;
const OVER_MS = 1200;

type Tick = ReturnType<StringTuner['lastTick']['get']>;

/** A tick spreads from its peg. The tenth runs up all the pegs to the inlay. */
export const TickRipples = memo(({ head }: { head: HeadstockGeometry }) => {
  const { lastTick } = useService(StringTuner);
  const [tick, setTick] = useState<Tick>(null);
  useEffect(() => lastTick.subscribe(setTick), [lastTick]);
  useEffect(() => {
    const timer = tick ? setTimeout(() => setTick(null), OVER_MS) : undefined;
    return () => clearTimeout(timer);
  }, [tick]);

  const { pegs, width, inlayY, scale } = head;
  if (!tick?.finished) {
    return tick && <Ripple key={tick.string} from={pegs[tick.string].knob} />;
  }
  return (
    <>
      {pegs.map(({ knob, row }, string) => (
        <Ripple key={string} from={knob} delayMs={row * ROW_MS} />
      ))}
      <Ripple
        from={boxAround([width / 2, inlayY], 48 * scale)}
        delayMs={(pegs.length / 2) * ROW_MS}
      />
    </>
  );
});
