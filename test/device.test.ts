import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { AppState } from 'react-native';
import { AudioManager } from 'react-native-audio-api';
import AudioRecord from 'react-native-audio-record';
import RNFS from 'react-native-fs';
import { check, request } from 'react-native-permissions';
import Share from 'react-native-share';
import Sound from 'react-native-sound';
import { createDevicePorts } from '../device';

const mockCalls = [];
const mockFaults = [];
const mockRates = [];
const mockInterruptionListeners = [];

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async () => undefined,
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(async () => [
    { status: 'success', localUri: 'file:///caches/a%20b/picked' },
  ]),
  isErrorWithCode: error => 'code' in error,
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-sound', () =>
  jest.fn(() => ({
    play: jest.fn(),
    release: jest.fn(),
    setCurrentTime: jest.fn(),
    getCurrentTime: report => report(12.5),
  })),
);
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: { IOS: { MICROPHONE: 'microphone' } },
  check: jest.fn(),
  request: jest.fn(),
}));
jest.mock('react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  CachesDirectoryPath: '/caches',
  exists: async () => false,
  unlink: jest.fn(async () => {}),
  stat: async () => ({ size: 5 }),
  readFile: jest.fn(async () => 'words'),
  writeFile: jest.fn(),
  mkdir: jest.fn(),
  copyFile: jest.fn(),
  write: jest.fn(),
}));
jest.mock('react-native-audio-record', () => ({
  init: () => mockCalls.push('init'),
  start: () => mockCalls.push('start'),
  stop: jest.fn(async () => mockCalls.push('stop')),
  on: jest.fn(),
}));
jest.mock('react-native-audio-api', () => ({
  // As AudioPlayer.cpp behaves: it takes time to start, and a second resume meanwhile ruins it.
  AudioContext: class {
    state = 'suspended';
    fault = mockFaults.shift();
    constructor({ sampleRate = mockRates.shift() }) {
      this.sampleRate = sampleRate;
    }
    resume = async () => {
      mockCalls.push('resume');
      if (this.starting || this.fault === 'refuses') {
        clearTimeout(this.starting);
        throw new Error('Failed to resume audio context.');
      }
      if (this.fault === 'hangs') {
        await new Promise(() => {});
      }
      this.starting = setTimeout(() => {
        this.starting = null;
        this.state = this.fault === 'stalls' ? 'suspended' : 'running';
      }, 20);
    };
    suspend = async () => {
      this.state = 'suspended';
      mockCalls.push('suspend');
    };
    close = async () => mockCalls.push('close');
  },
  AudioManager: {
    setAudioSessionOptions: ({ iosCategory, iosMode }) =>
      mockCalls.push(`${iosCategory}/${iosMode}`),
    setAudioSessionActivity: jest.fn(async on =>
      mockCalls.push(on ? 'activate' : 'deactivate'),
    ),
    observeAudioInterruptions: on =>
      mockCalls.push(on ? 'observe' : 'unobserve'),
    addSystemEventListener: (_, listener) =>
      mockInterruptionListeners.push(listener),
  },
}));

const takeCalls = () => mockCalls.splice(0).join(' ');
const interrupt = type =>
  mockInterruptionListeners.forEach(listener => listener({ type }));
let ports;

beforeEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
  mockRates.splice(0, 2, 48000, 44100);
  mockCalls.length = mockInterruptionListeners.length = 0;
  ports = createDevicePorts();
});

test.each([
  ['granted', 'granted'],
  ['denied', 'refused'],
  ['blocked', 'denied'],
  ['unavailable', 'absent'],
])('permission %s is access %s', async (status, access) => {
  check.mockResolvedValue(status);
  request.mockResolvedValue(status);
  expect(await ports.microphone.checkAccess()).toBe(access);
  expect(request).not.toHaveBeenCalled();
  expect(await ports.microphone.requestAccess()).toBe(access);
});

test('a check, which on Android never says blocked, does not undo a block', async () => {
  request.mockResolvedValue('blocked');
  check.mockResolvedValue('denied');
  await ports.microphone.requestAccess();
  expect(await ports.microphone.checkAccess()).toBe('denied');
  check.mockResolvedValue('granted');
  expect(await ports.microphone.checkAccess()).toBe('granted');
});

test.each([1, 441, 1024, 1792, 5000])(
  'chunks of %d samples become whole frames, until stopped',
  async size => {
    const frames = [];
    await ports.microphone.start(
      'measure',
      ({ samples, position, sampleRate }) =>
        frames.push([position, samples[0], samples[2047], sampleRate]),
    );
    const pcm = Int16Array.from({ length: 5000 }, (_, i) => i - 3000);
    const send = () => {
      for (let at = 0; at < pcm.length; at += size) {
        AudioRecord.on.mock.lastCall[1](
          Buffer.from(pcm.slice(at, at + size).buffer).toString('base64'),
        );
      }
    };
    send();
    await ports.microphone.stop();
    send();
    expect(frames).toEqual([
      [0, -3000, -953, 44100],
      [2048, -952, 1095, 44100],
    ]);
  },
);

test('hurried starts and stops run in order, and an idle microphone is not stopped', async () => {
  const { microphone } = ports;
  await Promise.all([
    microphone.stop(),
    microphone.start('measure'),
    microphone.start('record'),
    microphone.stop(),
    microphone.stop(),
  ]);
  expect(takeCalls()).toBe(
    'playAndRecord/measurement activate observe init start stop ' +
      'playAndRecord/default activate init start stop playback/default deactivate unobserve',
  );
});

test('a stop that never settles does not block the next start', async () => {
  jest.useFakeTimers();
  await ports.microphone.start('measure');
  AudioRecord.stop.mockReturnValueOnce(new Promise(() => {}));
  takeCalls();
  ports.microphone.stop();
  ports.microphone.start('measure');
  await jest.advanceTimersByTimeAsync(1000);
  expect(takeCalls()).toMatch(/init start$/);
});

test('a refused session fails the start without opening the microphone', async () => {
  AudioManager.setAudioSessionActivity.mockRejectedValueOnce(
    new Error('in a call'),
  );
  await expect(ports.microphone.start('measure')).rejects.toThrow('in a call');
  expect(takeCalls()).toBe(
    'playAndRecord/measurement playback/default deactivate',
  );
});

test('sound leaves the session alone while the microphone is on', async () => {
  await ports.microphone.start('measure');
  takeCalls();
  await ports.sound.start();
  await ports.sound.stop();
  expect(takeCalls()).toBe('resume suspend');
});

test('the notes of a first strum resume the stream once, and wait until it runs', async () => {
  await Promise.all([
    ports.sound.start(),
    ports.sound.start(),
    ports.sound.start(),
  ]);
  expect(takeCalls().match(/resume|close/g)).toEqual(['resume']);
  expect(ports.sound.context().state).toBe('running');
});

test.each([
  ['refuses', true],
  ['stalls', true],
  ['hangs', false],
])(
  'a stream that %s is replaced by one of the same rate',
  async (fault, closed) => {
    jest.useFakeTimers();
    mockFaults.push(fault);
    await Promise.all([
      ports.sound.start(),
      jest.advanceTimersByTimeAsync(2000),
    ]);
    expect(ports.sound.context()).toMatchObject({
      state: 'running',
      sampleRate: 48000,
      fault: undefined,
    });
    expect(takeCalls().includes('close')).toBe(closed);
  },
);

test('when a new stream fails too the start fails, and the next one works', async () => {
  mockFaults.push('refuses', 'refuses');
  await expect(ports.sound.start()).rejects.toThrow('did not start');
  await ports.sound.start();
  expect(ports.sound.context().state).toBe('running');
});

test('interruptions are still observed through a call, so that its end is heard', async () => {
  const events = [];
  ports.system.subscribe(event => events.push(event));
  await ports.microphone.start('measure');
  interrupt('began');
  await ports.microphone.stop();
  expect(takeCalls()).not.toContain('unobserve');
  interrupt('ended');
  await ports.sound.stop();
  expect(takeCalls()).toBe('unobserve');

  ['inactive', 'background', 'active'].forEach(
    AppState.addEventListener.mock.lastCall[1],
  );
  expect(events).toEqual([
    'interrupted',
    'interruptionEnded',
    'background',
    'foreground',
  ]);
});

test('files live under the document folder, and a missing key or file is no error', async () => {
  expect(await ports.storage.read('nothing')).toBeNull();
  await ports.files.write('recordings/a.wav', new Uint8Array([1, 2, 3]), 44);
  expect(RNFS.write).toHaveBeenCalledWith(
    '/documents/recordings/a.wav',
    'AQID',
    44,
    'base64',
  );
  await ports.files.remove('recordings/gone.wav');
  expect(RNFS.unlink.mock.calls).toEqual([['/caches/shared']]);
});

test('a take is shared from a copy in the cache', async () => {
  await ports.files.share('recordings/a.wav', 'Año 1.wav');
  const [from, to] = RNFS.copyFile.mock.lastCall;
  expect([from, to]).toEqual([
    '/documents/recordings/a.wav',
    expect.stringMatching(/^\/caches\/shared\/\d+\/Año 1.wav$/),
  ]);
  expect(Share.open).toHaveBeenCalledWith({
    url: `file://${encodeURI(to)}`,
    type: 'audio/wav',
    failOnCancel: false,
  });
});

test('a take starts from its place, and reports progress until it is stopped', () => {
  jest.useFakeTimers();
  const onProgress = jest.fn();
  const stop = ports.files.play('recordings/a.wav', {
    fromSeconds: 12,
    onProgress,
  });
  Sound.mock.lastCall[2](null);
  expect(Sound.mock.results[0].value.setCurrentTime).toHaveBeenCalledWith(12);
  jest.advanceTimersByTime(300);
  stop();
  jest.advanceTimersByTime(1000);
  expect(onProgress.mock.calls).toEqual([[12.5]]);
});

test('a playback cancelled while loading is released and never plays', () => {
  const onEnd = jest.fn();
  ports.files.play('recordings/a.wav', { fromSeconds: 0, onEnd })();
  const sound = Sound.mock.results[0].value;
  sound.release.mockClear();
  Sound.mock.lastCall[2](null);
  expect(sound.release).toHaveBeenCalled();
  expect(sound.play).not.toHaveBeenCalled();
  expect(onEnd).not.toHaveBeenCalled();
});

test('a backup is shared from a file in the cache', async () => {
  await ports.documents.shareJson('clavija.json', '{}');
  const [path, text] = RNFS.writeFile.mock.lastCall;
  expect([path, text]).toEqual([
    expect.stringMatching(/^\/caches\/shared\/\d+\/clavija.json$/),
    '{}',
  ]);
  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: `file://${path}`,
    type: 'application/json',
  });
});

test('a picked file is read from a copy, which is then removed', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', size: 5 }]);
  expect(await ports.documents.pickText(5)).toEqual({ text: 'words' });
  expect(RNFS.unlink).toHaveBeenLastCalledWith('file:///caches/a b/picked');
});

test.each([
  [5, 0],
  [null, 1],
])(
  'a file too large is not read, when the picker gives its size as %s',
  async (size, copies) => {
    pick.mockResolvedValue([{ uri: 'content://1', size }]);
    expect(await ports.documents.pickText(4)).toBe('tooLarge');
    expect(keepLocalCopy).toHaveBeenCalledTimes(copies);
    expect(RNFS.readFile).not.toHaveBeenCalled();
  },
);

test('closing the picker is no error', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await ports.documents.pickText(5)).toBe('cancelled');
});
