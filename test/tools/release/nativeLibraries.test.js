import {findLinkProblems} from '../../../tools/release/nativeLibraries.js';

const ICONS = '@react-native-vector-icons/material-design-icons';
const BOTH = {platforms: {android: {}, ios: {}}};

test('accepts every native library linked but the icon font', () => {
  expect(findLinkProblems({player: BOTH}, ['player', ICONS])).toEqual([]);
});

test('names the platform on which a library is not linked', () => {
  const linked = {player: {platforms: {android: {}, ios: null}}};
  expect(findLinkProblems(linked, ['player'])).toEqual([
    'player is not linked on ios',
  ]);
});

test.each([ICONS, 'a-development-tool'])('refuses a link to %s', name => {
  expect(findLinkProblems({[name]: BOTH}, [ICONS])).toEqual([
    expect.stringContaining(`${name} must not be linked on android`),
    expect.stringContaining(`${name} must not be linked on ios`),
  ]);
});
