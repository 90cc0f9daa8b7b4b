import { createRef, useRef, useState, type RefObject } from 'react';
import {
  usePanGesture,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler';
import { shallowEqual } from 'react-redux';
import { useTheme } from 'styled-components/native';
import { usePreparedNotes } from './usePlayback';
import { useServiceWhileInFront } from './useServiceWhileInFront';
import { usePlayingTuning } from './useTuning';
import { sequence } from '../model/range';
import { LAST_FRET, type NeckLayout } from '../model/simulation/layout';
import { NeckTouches } from '../model/simulation/NeckTouches';
import { MUTED_SECONDS, RING_SECONDS } from '../model/synthesis/PluckedString';
import { crossing } from '../model/synthesis/strokes';
import { OPEN_FRETS, stringNotes } from '../model/theory/neck';
import { LiveStrings } from '../services/sound/LiveStrings';

export interface Vibration {
  ring(seconds: number): void;
}

interface PlayableNeck {
  gesture: PanGesture;
  frets: number[];
  vibrations: RefObject<Vibration | null>[];
  /** Says, as a finger lands, whether it is there by accident. It then leaves no fret pressed. */
  setStray(stray: boolean): void;
  mute(): void;
  liftFrets(): void;
}

export function usePlayableNeck(
  layout: NeckLayout,
  palmMute: boolean,
): PlayableNeck {
  const { midi } = usePlayingTuning();
  const { leftHanded } = useTheme();
  const strings = useServiceWhileInFront(LiveStrings);
  const [touches] = useState(() => new NeckTouches());
  const stray = useRef(false);
  const [frets, setFrets] = useState(OPEN_FRETS);
  const [vibrations] = useState(() => midi.map(() => createRef<Vibration>()));
  usePreparedNotes(
    sequence(LAST_FRET + 1).flatMap(fret => midi.map(open => open + fret)),
  );

  const on =
    (action: 'down' | 'move' | 'up' | 'cancel') =>
    (event: GestureTouchEvent) => {
      const sounded = event.changedTouches.flatMap(({ id, x, y }) =>
        touches[action](
          { id, y, x: leftHanded ? layout.width - x : x },
          layout,
        ),
      );
      const held = touches.frets();
      if (sounded.length > 0) {
        strings.play(crossing(stringNotes(midi, held), sounded, palmMute));
        sounded.forEach(string =>
          vibrations[string].current?.ring(
            palmMute ? MUTED_SECONDS : RING_SECONDS,
          ),
        );
      }
      setFrets(shown => (shallowEqual(shown, held) ? shown : held));
    };

  return {
    frets,
    vibrations,
    gesture: usePanGesture({
      minDistance: 0,
      disableReanimated: true,
      onTouchesDown: on('down'),
      onTouchesMove: on('move'),
      onTouchesUp: event => on(stray.current ? 'cancel' : 'up')(event),
      onTouchesCancel: on('cancel'),
    }),
    setStray(is) {
      stray.current = is;
    },
    mute() {
      strings.stop();
      vibrations.forEach(({ current }) => current?.ring(0));
    },
    liftFrets() {
      touches.liftFrets();
      setFrets(touches.frets());
    },
  };
}
