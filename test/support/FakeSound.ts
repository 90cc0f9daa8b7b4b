/** A sound port on Jest's clock. It enforces react-native-audio-api's rules and can render what was played. */
class Param {
  events: { time: number; value: number; ramp: boolean }[] = [];

  setValueAtTime(value, time, ramp = false) {
    if (this.events.length >= 64 || !(time >= 0)) {
      throw new Error('A parameter takes 64 events, at times from 0');
    }
    this.events = [...this.events, { time, value, ramp }].sort(
      (a, b) => a.time - b.time,
    );
  }

  linearRampToValueAtTime(value, time) {
    this.setValueAtTime(value, time, true);
  }

  at(time) {
    let last = { time: 0, value: 1 };
    for (const event of this.events) {
      if (event.time > time) {
        return event.ramp
          ? last.value +
              ((event.value - last.value) * (time - last.time)) /
                (event.time - last.time)
          : last.value;
      }
      last = event;
    }
    return last.value;
  }
}

class Node {
  gain = new Param();
  next: Node | null = null;

  connect(next) {
    if (this.next) {
      throw new Error('A node feeds one destination');
    }
    this.next = next;
  }
}

class Source extends Node {
  frequency = new Param();
  buffer = null;
  startTime = null;
  stopTime = Infinity;

  /** The size of each partial, by its order. */
  partials = [0, 1];

  setPeriodicWave(partials) {
    this.partials = partials;
  }

  start(time) {
    if (this.startTime !== null) {
      throw new Error('A source starts once');
    }
    this.startTime = time;
  }

  stop(time) {
    if (this.startTime === null) {
      throw new Error('A source starts before it stops');
    }
    this.stopTime = time;
  }

  get endTime() {
    return Math.min(
      this.stopTime,
      this.startTime + (this.buffer?.duration ?? Infinity),
    );
  }
}

const waveAt = (partials, turns) =>
  partials.reduce(
    (total, size, order) =>
      total + size * Math.sin(2 * Math.PI * order * turns),
    0,
  );

export class FakeSound {
  sampleRate = 48000;
  state = 'suspended';
  failing = false;
  /** Audio time that passed while the thread was stalled. */
  stalledSeconds = 0;
  readonly destination = new Node();
  private readonly sources: Source[] = [];
  private readonly bornAt = Date.now();

  context = () => this;

  async start() {
    if (this.failing) {
      throw new Error('No sound');
    }
    this.state = 'running';
  }

  async stop() {
    this.state = 'suspended';
  }

  get currentTime() {
    return (Date.now() - this.bornAt) / 1000 + this.stalledSeconds;
  }

  createBuffer(_, length, sampleRate) {
    const samples = new Float32Array(length);
    return {
      length,
      duration: length / sampleRate,
      getChannelData: () => samples,
    };
  }

  createPeriodicWave(_, sines) {
    const peak = Math.max(
      ...Array.from({ length: 512 }, (__, i) => waveAt(sines, i / 512)),
    );
    return [...sines].map(size => size / peak);
  }

  createGain = () => new Node();

  createBufferSource = () => {
    if (this.state !== 'running') {
      throw new Error('Nodes need a running context');
    }
    this.sources.push(new Source());
    return this.sources.at(-1);
  };

  createOscillator = this.createBufferSource;

  /** Sources that sound, or will, in order of starting. */
  played() {
    return this.sources
      .filter(source => source.endTime > source.startTime)
      .sort((a, b) => a.startTime - b.startTime);
  }

  /** How many sources are sounding or waiting to. */
  alive() {
    return this.played().filter(source => source.endTime > this.currentTime)
      .length;
  }

  isSilentAfter(seconds = 0.05) {
    return this.played().every(
      source => source.endTime <= this.currentTime + seconds,
    );
  }

  render(from, to) {
    const rate = this.sampleRate;
    const out = new Float32Array(Math.round((to - from) * rate));
    const { round, min, max } = Math;
    for (const source of this.played()) {
      const samples = source.buffer?.getChannelData(0);
      const first = round((source.startTime - from) * rate);
      const end = min(out.length, round((source.endTime - from) * rate));
      for (let i = max(0, first); i < end; i++) {
        const time = max(from + i / rate, source.startTime);
        let value = samples
          ? (samples[i - first] ?? 0)
          : waveAt(
              source.partials,
              (source.frequency.at(time) * (i - first)) / rate,
            );
        for (
          let node = source.next;
          node !== this.destination;
          node = node.next
        ) {
          value *= node.gain.at(time);
        }
        out[i] += value;
      }
    }
    return out;
  }
}
