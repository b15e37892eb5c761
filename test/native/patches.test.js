import {readFileSync} from 'node:fs';

// No compiler runs in CI, so these fail if an upgrade or a lost patch brings a fault back.
const read = file => readFileSync(`node_modules/${file}`, 'utf8');
const PLAYER = 'react-native-track-player';
const KOTLIN = `${PLAYER}/android/src/main/java/com/doublesymmetry/trackplayer`;
const playerModule = read(`${KOTLIN}/module/MusicModule.kt`);
const playerService = read(`${KOTLIN}/service/MusicService.kt`);

test('no player method returns a Job', () => {
  expect(playerModule).not.toMatch(/\) =\s*scope\.launch/);
});

test('the player passes no nullable Bundle to React Native', () => {
  expect(playerModule).not.toMatch(/fromBundle\(\s*musicService\.tracks/);
});

test('the player service avoids the legacy host and is not restarted by the system', () => {
  expect(playerService).not.toContain('reactNativeHost');
  expect(playerService).toContain('return START_NOT_STICKY');
});

test('every method that the player exports on iOS is implemented', () => {
  const names = (file, pattern) =>
    read(`${PLAYER}/ios/RNTrackPlayer/${file}`).match(pattern);
  const exported = names(
    'RNTrackPlayerBridge.m',
    /(?<=RCT_EXTERN_METHOD\()\w+/g,
  );
  const implemented = names('RNTrackPlayer.swift', /(?<=@objc\()\w+/g);
  expect(exported.filter(name => !implemented.includes(name))).toEqual([]);
});

test('react-native-fs compiles without Photos', () => {
  const compiled = read('react-native-fs/RNFSManager.m')
    .replace(/#ifdef RNFS_PHOTO_LIBRARY.*?#endif/gs, '')
    .replace(/^\/\/.*/gm, '');
  expect(compiled).not.toMatch(/Photos|\bPH[A-Z]/);
});
