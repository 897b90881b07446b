import {execSync} from 'node:child_process';
import {chromium} from 'playwright-core';

function findChromium() {
  try {
    return (
      process.env.CHROMIUM_PATH ??
      execSync('command -v chromium || command -v chromium-browser')
        .toString()
        .trim()
    );
  } catch {
    throw new Error('Put chromium on your PATH, or set CHROMIUM_PATH.');
  }
}

export function launchChromium() {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic'],
  });
}
