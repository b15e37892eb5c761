import {readdirSync, readFileSync} from 'node:fs';
import app from '../../app.json';

const read = file => readFileSync(`ios/${file}`, 'utf8');
const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const info = read('Berea/Info.plist');
const project = read('Berea.xcodeproj/project.pbxproj');
const fonts = readdirSync('assets/fonts');

const after = key => info.split(`<key>${key}</key>`)[1].trim();
const listAt = key =>
  captures(after(key).split('</array>')[0], /<string>(.*)</g);

test('every font is declared', () => {
  expect(listAt('UIAppFonts')).toEqual(fonts);
});

test.each([
  ...fonts,
  ...readdirSync('ios/Berea').filter(
    file => file !== 'Info.plist' && !file.startsWith('.'),
  ),
])('%s is built into the app', file => {
  const phase = file.endsWith('.swift') ? 'Sources' : 'Resources';
  expect(project).toContain(`/* ${file} in ${phase} */,`);
});

test('every object that the Xcode project mentions is defined once', () => {
  const mentioned = new Set(captures(project, /\b([0-9A-F]{24})\b/g));
  const defined = captures(project, /^\t\t([0-9A-F]{24}) /gm);
  expect(defined.sort()).toEqual([...mentioned].sort());
});

test('the three languages and background audio are declared', () => {
  expect(listAt('CFBundleLocalizations')).toEqual(['en', 'es', 'pt']);
  expect(listAt('UIBackgroundModes')).toEqual(['audio']);
});

test('the app asks for no private data, cleartext or backup of answers', () => {
  expect(info).not.toContain('UsageDescription');
  expect(after('NSAllowsArbitraryLoads')).toMatch(/^<false/);
  expect(after('RCTAsyncStorageExcludeFromBackup')).toMatch(/^<true/);
});

test('the scene starts the component that app.json names', () => {
  expect(read('Berea/SceneDelegate.swift')).toContain(
    `withModuleName: "${app.name}"`,
  );
});
