// Builds both release bundles, checks that no dev tooling got in, and compiles
// them for Hermes as the native builds would.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {resolve, sep} from 'node:path';

const HERMESC_FOLDERS = {darwin: 'osx-bin', linux: 'linux64-bin'};
const HERMESC = `node_modules/hermes-compiler/hermesc/${
  HERMESC_FOLDERS[process.platform]
}/hermesc`;
const DEV_ONLY_TEXT =
  /demo-sidepass|(127\.0\.0\.1|localhost|10\.0\.2\.2):(9099|8080|5001)/g;

const run = (program, args) => execFileSync(program, args, {stdio: 'inherit'});

function findDevTooling(bundle) {
  const {sources} = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const isDevFile = path =>
    path.startsWith(resolve('dev') + sep) || path === resolve('firebase.json');
  const devText = readFileSync(bundle, 'utf8').match(DEV_ONLY_TEXT) ?? [];
  return [...sources.filter(isDevFile), ...devText];
}

for (const platform of ['android', 'ios']) {
  const folder = `build/${platform}`;
  const bundle = `${folder}/index.bundle`;
  mkdirSync(folder, {recursive: true});
  run('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  ]);

  const devTooling = findDevTooling(bundle);
  if (devTooling.length > 0) {
    throw new Error(`The ${platform} bundle holds ${devTooling.join(', ')}`);
  }
  run(HERMESC, ['-O', '-w', '-emit-binary', `-out=${bundle}.hbc`, bundle]);
  console.log(
    `${bundle}.hbc: ${statSync(`${bundle}.hbc`).size} bytes, no dev tooling`,
  );
}
