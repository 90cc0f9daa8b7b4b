import fc from 'fast-check';
import { FRAME_SIZE } from '../../model/audio/frames';
import { sum } from '../../model/statistics';
import { Listening } from '../../services/Listening';
import { Recorder } from '../../services/recorder/Recorder';
import { TakePlayer } from '../../services/recorder/TakePlayer';
import { RunningTools } from '../../services/RunningTools';
import { Drone } from '../../services/sound/Drone';
import { Metronome } from '../../services/sound/Metronome';
import { startServices, wait } from '../support/services';

/** At this rate a frame lasts half a second. */
const FRAME = {
  samples: new Int16Array(FRAME_SIZE).fill(1000),
  sampleRate: 2 * FRAME_SIZE,
  position: 0,
};

const ACTIONS = {
  click: ({ services }) => services.get(Metronome).start(),
  drone: ({ services }) => services.get(Drone).start(57),
  record({ services, leaveTune }) {
    leaveTune?.();
    services.get(Recorder).start(String);
  },
  async play(app) {
    await wait();
    if (app.services.get(Recorder).progress.get() && app.microphone.onFrame) {
      app.recordedMs += 500;
    }
    app.microphone.onFrame?.(FRAME);
  },
  stopOne({ services }) {
    const tools = services.get(RunningTools);
    tools.stop(tools.names.get().at(-1));
  },
  hearTake({ services, store }) {
    const [take] = store.getState().recordings;
    if (take && !services.get(Recorder).progress.get()) {
      services.get(TakePlayer).play(take);
    }
  },
  tune(app) {
    app.services.get(RunningTools).stopFor('listening');
    app.leaveTune = app.services.get(Listening).listen('measure', () => {});
  },
  call: ({ system }) => system.emit('interrupted'),
  async lock({ system }) {
    await system.emit('background');
    await system.emit('foreground');
  },
};
const AWAITED = ['play', 'call', 'lock'];

test('in any order and at any pace, what was recorded is kept, and the lock screen leaves nothing on', async () => {
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS), 'record', 'play', 'play'),
    fc.boolean(),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 25, size: 'max' }),
      async steps => {
        const app = { ...(await startServices()), recordedMs: 0 };
        for (const [action, hurried] of steps) {
          const done = ACTIONS[action](app);
          if (AWAITED.includes(action)) {
            await done;
          }
          if (!hurried) {
            await wait(30);
          }
        }
        app.leaveTune?.();
        await ACTIONS.lock(app);
        await wait(500);
        const { store, sound, microphone, files, system, services } = app;
        expect({
          keptMs: sum(store.getState().recordings.map(take => take.durationMs)),
          running: services.get(RunningTools).names.get(),
          silent: sound.isSilentAfter() && !files.playing,
          listening: microphone.onFrame !== null,
          awake: system.awake,
        }).toEqual({
          keptMs: app.recordedMs,
          running: [],
          silent: true,
          listening: false,
          awake: false,
        });
      },
    ),
    { seed: 15, numRuns: 100 },
  );
});
