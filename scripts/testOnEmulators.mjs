// Runs the tests that need the emulators. Arguments go to Jest.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {build, preview} from 'vite';
import {
  EMULATOR_ARGUMENTS,
  EMULATOR_ENVIRONMENT,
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
await build(viteOptions);
const server = await preview({
  ...viteOptions,
  preview: {host: '127.0.0.1', port: 5174},
});
const tests = spawn(
  'firebase',
  ['emulators:exec', ...EMULATOR_ARGUMENTS, '--log-verbosity', 'QUIET', jest],
  {
    stdio: 'inherit',
    env: {...EMULATOR_ENVIRONMENT, PREVIEW_URL: server.resolvedUrls.local[0]},
  },
);
const [exitCode] = await once(tests, 'exit');
await server.close();
process.exit(exitCode ?? 1);
