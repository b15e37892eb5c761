import {readFileSync} from 'node:fs';
import path from 'node:path';
import {buildBundle} from './bundle.js';
import {findHermesGaps} from './findHermesGaps.js';
import {
  findCodegenProblems,
  findLinkProblems,
  readLinked,
  withNativeCode,
} from './nativeLibraries.js';
import {PLATFORMS} from './run.js';
import {describeSize, measureSize, SIZE_LIMIT} from './size.js';
import {findUnshipped, packageOf} from './unshipped.js';

const root = path.resolve(import.meta.dirname, '../..');
const read = file => readFileSync(path.join(root, file), 'utf8');
const {dependencies, devDependencies} = JSON.parse(read('package.json'));

function report(check, problems) {
  console.log(`${problems.length ? 'FAIL' : 'ok  '}  ${check}`);
  for (const problem of problems) {
    console.log(`        ${problem}`);
    process.exitCode = 1;
  }
}

async function checkNativeLibraries() {
  const linked = await readLinked(root);
  const native = withNativeCode(root, Object.keys(dependencies));
  report('autolinking', findLinkProblems(linked, native));
  report('codegen', await findCodegenProblems(root, linked));
}

async function checkBundle(platform) {
  const bundle = await buildBundle(root, platform);
  report(`${platform}: Metro bundles and Hermes compiles`, []);

  report(
    `${platform}: no development code in the bundle`,
    findUnshipped(bundle.sources, Object.keys(devDependencies)),
  );

  const ownScripts = bundle.sources.filter(
    file => !packageOf(file) && /\.jsx?$/.test(file),
  );
  report(
    `${platform}: the app's ${ownScripts.length} scripts use only what Hermes has`,
    ownScripts.flatMap(file =>
      findHermesGaps(read(file)).map(
        ({line, feature}) => `${file}:${line} uses ${feature}`,
      ),
    ),
  );

  const size = measureSize(root, bundle);
  const excess = size.total - SIZE_LIMIT;
  report(
    `${platform}: ${describeSize(size)}`,
    excess > 0 ? [`${excess} bytes over`] : [],
  );
}

try {
  await checkNativeLibraries();
  for (const platform of PLATFORMS) {
    await checkBundle(platform);
  }
} catch (error) {
  report('a step could not finish', [error.message]);
}
