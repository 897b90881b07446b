import {execFileSync} from 'node:child_process';
import {requirePrograms} from './requirePrograms.mjs';

export const EMULATOR_ARGUMENTS = [
  '--only',
  'auth,firestore,functions',
  '--project',
  'demo-sidepass',
];

export const EMULATOR_ENVIRONMENT = {
  ...process.env,
  // Otherwise the CLI probes for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  // In seconds. The default is too short for a busy computer.
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
};

/** The Functions emulator prints several lines for every call. */
export function isRoutineLine(line) {
  return /"severity":"DEBUG"|functions: (Beginning execution|Finished)/.test(
    line,
  );
}

export function prepareEmulators() {
  requirePrograms(['firebase', 'java'], 'README.md');
  execFileSync('tsc', ['--project', 'functions'], {stdio: 'inherit'});
}
