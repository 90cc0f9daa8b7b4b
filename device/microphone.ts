import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import AudioRecord from 'react-native-audio-record';
import {
  PERMISSIONS,
  check,
  request,
  type PermissionStatus,
} from 'react-native-permissions';
import { createFrameAssembler } from '../model/audio/frames';
import type { MicrophoneAccess, MicrophonePort } from '../services/ports';
import type { AudioSession } from './AudioSession';

/** The one rate that every Android device must support. */
const SAMPLE_RATE = 44100;
/** On Android, stop() never settles if the microphone did not open. */
const STOP_TIMEOUT_MS = 1000;

const ACCESS: Record<PermissionStatus, MicrophoneAccess> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'refused',
  blocked: 'denied',
  unavailable: 'absent',
};

function stopCapture(): Promise<void> {
  return new Promise(resolve => {
    const done = (): void => {
      clearTimeout(timeout);
      resolve();
    };
    const timeout = setTimeout(done, STOP_TIMEOUT_MS);
    AudioRecord.stop().then(done, done);
  });
}

export function createMicrophone(session: AudioSession): MicrophonePort {
  const permission =
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.MICROPHONE
      : PERMISSIONS.ANDROID.RECORD_AUDIO;
  let lastAnswer: MicrophoneAccess | undefined;
  let deliver: ((chunk: Int16Array) => void) | null = null;

  async function halt(): Promise<void> {
    if (deliver) {
      deliver = null;
      await stopCapture();
    }
  }

  async function checkAccess(): Promise<MicrophoneAccess> {
    const access = ACCESS[await check(permission)];
    // Android tells only a request that it will not ask again.
    return access === 'refused' && lastAnswer === 'denied' ? 'denied' : access;
  }

  return {
    checkAccess,

    async requestAccess() {
      lastAnswer = ACCESS[await request(permission)];
      return lastAnswer;
    },

    start: (purpose, onFrame) =>
      session.enqueue(async () => {
        await halt();
        try {
          await session.setCapture(purpose);
        } catch (error) {
          await session.setCapture(null);
          throw error;
        }
        deliver = createFrameAssembler(SAMPLE_RATE, onFrame);
        AudioRecord.init({
          sampleRate: SAMPLE_RATE,
          channels: 1,
          bitsPerSample: 16,
        });
        AudioRecord.on('data', chunk =>
          deliver?.(new Int16Array(toByteArray(chunk).buffer)),
        );
        AudioRecord.start();
      }),

    stop: () =>
      session.enqueue(async () => {
        if (deliver) {
          await halt();
          // The microphone is off either way; iOS refuses session changes during a call.
          await session.setCapture(null).catch(() => undefined);
        }
      }),
  };
}
