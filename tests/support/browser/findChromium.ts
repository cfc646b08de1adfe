import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const candidates = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES;
  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath !== null) {
      return executablePath;
    }
  }
  throw new Error('Chromium was not found. Put `chromium` on PATH, or set CHROMIUM_PATH.');
}
