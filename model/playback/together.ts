/** The tools that go on from screen to screen, and alongside each other. */
export const TOOLS = ['metronome', 'drone', 'recording'] as const;
export type ToolName = (typeof TOOLS)[number];

/** What has to stop, for each cause. */
export const STOPPED_BY = {
  /** Tune and the drills need the microphone to themselves, and would hear the speaker. */
  listening: TOOLS,
  beat: ['metronome'],
  /** A take brings its own click and drone with it. */
  take: ['metronome', 'drone'],
  call: TOOLS,
  away: TOOLS,
} as const;

export type StopCause = keyof typeof STOPPED_BY;
