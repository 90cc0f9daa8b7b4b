import { FakeSound } from './FakeSound';
import type { Scene } from './signals';
import { storageEntries, type Stored } from './stored';

class FakeStorage {
  readonly values: Map<string, string>;

  constructor(stored: Stored) {
    this.values = new Map(storageEntries(stored));
  }

  read = jest.fn(async key => this.values.get(key) ?? null);
  write = jest.fn(async (key, value) => {
    this.values.set(key, value);
  });
  keys = async () => [...this.values.keys()];
  remove = async key => {
    this.values.delete(key);
  };

  record(name) {
    return JSON.parse(this.values.get(`clavija.${name}.v1`) ?? 'null');
  }
}

class FakeMicrophone {
  access = 'granted';
  onFrame = null;
  private position = 0;

  checkAccess = jest.fn(async () => this.access);
  requestAccess = jest.fn(async () => this.access);

  start = jest.fn(async (_, onFrame) => {
    if (this.access !== 'granted' || this.onFrame) {
      throw new Error('The microphone starts once, with access');
    }
    this.onFrame = onFrame;
    this.position = 0;
  });

  async stop() {
    this.onFrame = null;
  }

  /** Delivers a scene frame by frame, letting Jest's clock keep pace. */
  async hear(scene: Scene, afterFrame = () => {}) {
    for (const frame of scene.frames()) {
      await jest.advanceTimersByTimeAsync(
        (1000 * frame.samples.length) / frame.sampleRate,
      );
      this.onFrame?.({ ...frame, position: this.position });
      this.position += frame.samples.length;
      afterFrame();
    }
  }
}

class FakeFiles {
  readonly disk = new Map<string, Buffer>();
  free = 1e10;
  playing = null;

  makeFolder = jest.fn(async () => {});
  list = jest.fn(async folder =>
    [...this.disk].map(([path, bytes]) => ({
      name: path.slice(folder.length + 1),
      bytes: bytes.length,
      modifiedAt: new Date(),
    })),
  );
  exists = async path => this.disk.has(path);
  write = jest.fn(async (path, bytes, position) => {
    const before = this.disk.get(path) ?? Buffer.alloc(0);
    const after = Buffer.concat(
      [before],
      Math.max(before.length, position + bytes.length),
    );
    after.set(bytes, position);
    this.disk.set(path, after);
  });
  remove = jest.fn(async path => {
    this.disk.delete(path);
  });
  freeBytes = async () => this.free;
  share = jest.fn(async () => {});

  play(path, playback) {
    this.playing = { path, ...playback };
    return () => {
      this.playing = null;
    };
  }
}

class FakeSystem {
  awake = false;
  tags = ['en-US'];
  private readonly listeners = new Set<(event: string) => void>();

  subscribe = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
  languages = () => this.tags;
  hapticTap = jest.fn();
  openSettings = jest.fn();
  shareText = jest.fn(async () => {});

  keepAwake(on) {
    this.awake = on;
  }

  async emit(event) {
    this.listeners.forEach(listener => listener(event));
    await jest.advanceTimersByTimeAsync(0);
  }
}

export function fakePorts(stored: Stored = {}) {
  jest.useFakeTimers();
  jest.clearAllTimers();
  return {
    storage: new FakeStorage(stored),
    microphone: new FakeMicrophone(),
    sound: new FakeSound(),
    files: new FakeFiles(),
    documents: {
      shareJson: jest.fn(async () => {}),
      pickText: jest.fn(async () => 'cancelled'),
    },
    system: new FakeSystem(),
  };
}
