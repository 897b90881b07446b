import {spawnSync} from 'node:child_process';

export function requirePrograms(programs, page) {
  const missing = programs.filter(
    program => spawnSync('which', [program]).status !== 0,
  );
  if (missing.length > 0) {
    console.error(`Not on your PATH: ${missing.join(', ')}. See ${page}.`);
    process.exit(1);
  }
}
