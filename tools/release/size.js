import {readdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {gzipSync} from 'node:zlib';

export const SIZE_LIMIT = 2_100_000;

function gzippedSize(target) {
  if (statSync(target).isFile()) {
    return gzipSync(readFileSync(target), {level: 9}).length;
  }
  return readdirSync(target).reduce(
    (sum, name) => sum + gzippedSize(path.join(target, name)),
    0,
  );
}

/** The bytes of a bundle from buildBundle and of the fonts, each file gzipped alone as in an app package. */
export function measureSize(root, bundle) {
  const bytecode = gzippedSize(bundle.bytecode);
  const assets = gzippedSize(bundle.assets);
  const fonts = gzippedSize(path.join(root, 'assets/fonts'));
  return {bytecode, assets, fonts, total: bytecode + assets + fonts};
}

const megabytes = bytes => `${(bytes / 1e6).toFixed(2)} MB`;

export const describeSize = ({bytecode, assets, fonts, total}) =>
  `${megabytes(total)} of ${megabytes(SIZE_LIMIT)} gzipped ` +
  `(bytecode ${megabytes(bytecode)}, assets ${megabytes(assets)}, fonts ${megabytes(fonts)})`;
