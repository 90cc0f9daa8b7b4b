import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { FrameListener } from '../model/audio/frames';
import {
  problemOf,
  type MicrophoneProblem,
} from '../model/audio/listeningStatus';
import { Listening } from '../services/Listening';
import type { CapturePurpose } from '../services/ports';
import { RunningTools } from '../services/RunningTools';
import { useLivePart, useService, useServices } from './services';

export interface MicrophoneTrouble {
  problem: MicrophoneProblem;
  onOpenSettings(): void;
  onRetry(): void;
}

/** Listens while the screen is in front and `onFrame`, which must keep its identity, is given. */
export function useMicrophone(
  purpose: CapturePurpose,
  onFrame: FrameListener | null,
): MicrophoneTrouble | null {
  const { system } = useServices().ports;
  const listening = useService(Listening);
  const tools = useService(RunningTools);
  useFocusEffect(
    useCallback(() => {
      if (onFrame) {
        tools.stopFor('listening');
        return listening.listen(purpose, onFrame);
      }
    }, [listening, tools, purpose, onFrame]),
  );
  const problem = useLivePart(listening.status, status =>
    onFrame ? problemOf(status) : null,
  );
  return (
    problem && {
      problem,
      onOpenSettings: () => system.openSettings(),
      onRetry: listening.retry,
    }
  );
}
