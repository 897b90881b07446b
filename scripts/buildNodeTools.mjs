import {build} from 'esbuild';

/** Plain JavaScript, because TypeScript loaders cannot run under `--jitless`. */
export function buildNodeTools() {
  return build({
    entryPoints: [
      'dev/nodePeer/main.ts',
      'dev/bench/main.ts',
      'dev/bench/tlsPeer.ts',
    ],
    outdir: 'build/node',
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['@roamhq/wrtc'],
  });
}
