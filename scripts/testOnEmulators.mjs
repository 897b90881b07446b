// Runs the tests that need the emulators. Arguments go to Jest.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {build, preview} from 'vite';
import {buildNodeTools} from './buildNodeTools.mjs';
import {
  EMULATOR_ARGUMENTS,
  EMULATOR_ENVIRONMENT,
  isRoutineLine,
  prepareEmulators,
} from './emulators.mjs';

const viteOptions = {
  configFile: 'dev/preview/vite.config.mts',
  logLevel: 'error',
};
const jestArguments = process.argv.slice(2).map(word => JSON.stringify(word));
const jest = `jest ${jestArguments.join(
  ' ',
)} --runInBand --selectProjects emulated`;

prepareEmulators();
await Promise.all([build(viteOptions), buildNodeTools()]);
const server = await preview({
  ...viteOptions,
  preview: {host: '127.0.0.1', port: 5174},
});
const tests = spawn(
  'firebase',
  ['emulators:exec', ...EMULATOR_ARGUMENTS, jest],
  {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {...EMULATOR_ENVIRONMENT, PREVIEW_URL: server.resolvedUrls.local[0]},
  },
);
createInterface(tests.stdout).on('line', line => {
  if (!isRoutineLine(line)) {
    console.log(line);
  }
});
const [exitCode] = await once(tests, 'exit');
await server.close();
process.exit(exitCode ?? 1);
