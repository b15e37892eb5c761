import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {freshOutput, PLATFORMS, runReactNative} from './run.js';

const ICON_LIBRARY = '@react-native-vector-icons/material-design-icons';
const CODEGEN_FOLDERS = {android: 'android', ios: 'build/generated/ios'};

/** What Gradle and CocoaPods will link, keyed by package name. */
export async function readLinked(root) {
  return JSON.parse(await runReactNative(root, ['config'])).dependencies;
}

export const withNativeCode = (root, packages) =>
  packages.filter(name =>
    existsSync(path.join(root, 'node_modules', name, 'android')),
  );

export function findLinkProblems(linked, nativePackages) {
  const wanted = nativePackages.filter(name => name !== ICON_LIBRARY);
  return PLATFORMS.flatMap(platform => {
    const actual = Object.keys(linked).filter(
      name => linked[name].platforms[platform],
    );
    return [
      ...wanted
        .filter(name => !actual.includes(name))
        .map(name => `${name} is not linked on ${platform}`),
      ...actual
        .filter(name => !wanted.includes(name))
        .map(
          name =>
            `${name} must not be linked on ${platform}: turn it off in react-native.config.cjs`,
        ),
    ];
  });
}

export async function findCodegenProblems(root, linked) {
  const output = freshOutput(root, 'codegen');
  await runReactNative(root, ['codegen', '--outputPath', output]);

  const specs = Object.values(linked).flatMap(
    ({platforms}) => platforms.android?.libraryName ?? [],
  );
  return PLATFORMS.flatMap(platform => {
    const files = readdirSync(path.join(output, CODEGEN_FOLDERS[platform]), {
      recursive: true,
    });
    return specs
      .filter(spec => !files.some(file => file.includes(spec)))
      .map(spec => `Codegen wrote nothing for ${spec} on ${platform}`);
  });
}
