import { useEffect, useState } from 'react';
import { Listening } from '../services/Listening';
import { useService, useServices } from './services';

const READING_MS = 2000;

type Stage = 'checking' | 'reading' | 'asking' | 'answered';

/** Holds the system's question back until the reason for it has had time to be read. */
export function useMicrophoneReason(): {
  explaining: boolean;
  mayListen: boolean;
} {
  const { microphone } = useServices().ports;
  const { status } = useService(Listening);
  const [stage, setStage] = useState<Stage>('checking');

  useEffect(() => {
    const answered = (): void => setStage('answered');
    if (stage === 'checking') {
      microphone
        .checkAccess()
        .then(
          access => (access === 'refused' ? setStage('reading') : answered()),
          answered,
        );
    } else if (stage === 'reading') {
      const timer = setTimeout(() => setStage('asking'), READING_MS);
      return () => clearTimeout(timer);
    } else if (stage === 'asking') {
      return status.subscribe(now => {
        if (now !== 'starting' && now !== 'off') {
          answered();
        }
      });
    }
  }, [stage, microphone, status]);

  return {
    explaining: stage === 'reading' || stage === 'asking',
    mayListen: stage === 'asking' || stage === 'answered',
  };
}
