// Starts the emulators, Metro and the preview, and ends them all together.
import {spawn} from 'node:child_process';
import {readFileSync, writeFileSync} from 'node:fs';
import {createInterface} from 'node:readline';
import {parseArgs} from 'node:util';
import {createServer} from 'vite';
import {
  EMULATOR_ARGUMENTS,
  EMULATOR_ENVIRONMENT,
  isRoutineLine,
  prepareEmulators,
} from './emulators.mjs';

const {lan} = parseArgs({options: {lan: {type: 'boolean'}}}).values;
const host = lan ? '0.0.0.0' : '127.0.0.1';
const running = new Set();
let isStopping = false;

function start(program, args, onLine = () => {}) {
  // In a group of its own, so that it gets one SIGINT. A second one would make
  // the Firebase CLI quit and leave its Java emulator running.
  const child = spawn(program, args, {
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: EMULATOR_ENVIRONMENT,
  });
  running.add(child);
  createInterface(child.stdout).on('line', line => {
    if (!isRoutineLine(line)) {
      console.log(`[${program}] ${line}`);
    }
    onLine(line);
  });
  child.on('exit', () => {
    running.delete(child);
    stopAll(1);
    if (running.size === 0) {
      process.exit();
    }
  });
}

function stopAll(exitCode) {
  if (!isStopping) {
    isStopping = true;
    process.exitCode = exitCode;
    running.forEach(child => child.kill('SIGINT'));
  }
}

/** The Firebase CLI takes the emulators' host from a file only. */
function writeLanConfig() {
  const path = 'firebase.lan.json';
  writeFileSync(
    path,
    readFileSync('firebase.json', 'utf8').replaceAll('127.0.0.1', host),
  );
  return path;
}

async function startPreview() {
  const server = await createServer({
    configFile: 'dev/preview/vite.config.mts',
  });
  await server.listen();
  const [url] = server.resolvedUrls.local;
  console.log(`
Sidepass is running. Ctrl-C stops it.

  Two devices   ${url}
  One device    ${url}?device=NAME&platform=phone|tablet|desktop
  Real phones   ${
    lan
      ? 'Metro and the emulators are open to everyone on this Wi-Fi'
      : 'npm run dev -- --lan'
  }
`);
}

prepareEmulators();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => stopAll(0));
}
start('react-native', ['start', '--host', host, '--no-interactive']);
const config = lan ? writeLanConfig() : 'firebase.json';
start(
  'firebase',
  ['emulators:start', ...EMULATOR_ARGUMENTS, '--config', config],
  line => {
    if (line.includes('All emulators ready')) {
      startPreview().catch(error => {
        console.error(error.message);
        stopAll(1);
      });
    }
  },
);
