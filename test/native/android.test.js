import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import app from '../../app.json';
import project from '../../package.json';

const MAIN = 'android/app/src/main';
const read = file => readFileSync(file, 'utf8');
const filesIn = folder =>
  readdirSync(folder, {recursive: true}).map(file => path.join(folder, file));
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match.slice(1).join('/'));

const manifest = read(`${MAIN}/AndroidManifest.xml`);

test('the app and its npm libraries ask only for the network and playback', () => {
  const libraries = Object.keys(project.dependencies)
    .map(name => `node_modules/${name}`)
    .filter(folder => readdirSync(folder).includes('android'))
    .map(folder => read(`${folder}/android/src/main/AndroidManifest.xml`));
  const asked = captures(
    [manifest, ...libraries].join(),
    /permission\.(\w+)"/g,
  );
  const removed = captures(manifest, /permission\.(\w+)" tools:node="remove"/g);

  expect(asked.filter(name => !removed.includes(name)).sort()).toEqual([
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'WAKE_LOCK',
  ]);
});

test('every resource that the app names exists', () => {
  const files = filesIn(`${MAIN}/res`).filter(file => path.extname(file));
  const xml =
    files
      .filter(file => file.endsWith('.xml'))
      .map(read)
      .join() + manifest;
  const defined = [
    ...files
      .map(file => path.parse(file))
      .map(({dir, name}) => `${path.basename(dir).split('-')[0]}/${name}`),
    ...captures(xml, /<(color|string|style) name="(\w+)"/g),
  ];
  // AppCompat defines the abc_ ones.
  const named = captures(xml, /@(\w+)\/(?!abc_)(\w+)/g);

  expect(named).toContain('mipmap/ic_launcher_monochrome');
  expect(named.filter(name => !defined.includes(name))).toEqual([]);
});

test.each(['cloud-backup', 'device-transfer'])(
  'answers are left out of a %s',
  way => {
    expect(manifest).toContain('android:allowBackup="false"');
    const [name] = captures(manifest, /dataExtractionRules="@(.+)"/g);
    const rules = read(`${MAIN}/res/${name}.xml`);
    expect(rules.split(way)[1]).toContain('<exclude domain="database"');
  },
);

test('a release is never signed with the debug key', () => {
  const buildTypes = read('android/app/build.gradle').split('buildTypes')[1];
  expect(captures(buildTypes, /(\w+) \{\s+signingConfig (.+)/g)).toEqual([
    'debug/signingConfigs.debug',
    'release/signingConfigs.release',
  ]);
});

test('the activity starts the component that app.json names', () => {
  expect(read(`${MAIN}/java/com/bereaguide/MainActivity.kt`)).toContain(
    `getMainComponentName(): String = "${app.name}"`,
  );
});
