import which from 'which';

/** Playwright's launch options for the Chromium on PATH, or at CHROMIUM_PATH. */
export function chromiumOptions(extraArgs: string[] = []): {
  executablePath: string;
  args: string[];
} {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .map(name => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return { executablePath, args: ['--mute-audio', ...extraArgs] };
}
