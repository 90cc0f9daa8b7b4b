const PROBLEMS = [
  'refused',
  'denied',
  'absent',
  'failed',
  'interrupted',
] as const;

export type MicrophoneProblem = (typeof PROBLEMS)[number];
export type ListeningStatus =
  'off' | 'starting' | 'listening' | MicrophoneProblem;

export function problemOf(status: ListeningStatus): MicrophoneProblem | null {
  return PROBLEMS.find(problem => problem === status) ?? null;
}
