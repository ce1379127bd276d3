import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

/** How tests, screenshots and benchmarks start the Chromium that is installed. */
export function chromiumOptions(...args: string[]) {
  const executablePath =
    process.env.CHROMIUM ??
    NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM to its full path.',
    );
  return { executablePath, args: ['--disable-quic', ...args] };
}
