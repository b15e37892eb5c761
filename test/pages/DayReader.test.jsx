import {launchPhoneApp, pass} from '../support/phoneApp.jsx';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Text, TextInput, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import {WordBoxes} from '../../pages/DayReader/selection/WordBoxes.jsx';

const blocks = () => screen.getAllByTestId(/^dayReader\.block\./);
const textOf = node =>
  typeof node === 'string' ? node : node.children.map(textOf).join('');
const perform = (block, actionName) =>
  fireEvent(block, 'accessibilityAction', {nativeEvent: {actionName}});

async function storedHighlights() {
  await pass(0);
  const record = JSON.parse(
    await AsyncStorage.getItem('highlights/en/2027-Q1-w02-d5'),
  );
  return record?.highlights.map(({color, quote}) => [color, quote]) ?? [];
}

/** The test ids of the texts and boxes that React draws again during `change`. */
async function redrawnBy(change) {
  const parts = () =>
    [Text, TextInput]
      .flatMap(type => screen.UNSAFE_getAllByType(type))
      .map(part => part.props);
  const before = new Set(parts());
  change();
  await pass(0);
  return parts()
    .filter(props => props.testID && !before.has(props))
    .map(props => props.testID);
}

beforeEach(launchPhoneApp);

test('a screen reader can highlight a paragraph and clear it', async () => {
  const labels = () =>
    blocks()[0].props.accessibilityActions.map(action => action.label);
  expect(labels()).toContain('Highlight paragraph: Green');
  perform(blocks()[0], 'green');
  expect(await storedHighlights()).toEqual([['green', textOf(blocks()[0])]]);

  expect(labels()).toContain('Remove this paragraph’s highlights');
  perform(blocks()[0], 'remove');
  expect(await storedHighlights()).toEqual([]);
});

test('on a phone, selection follows the lines that the platform drew', async () => {
  const block = blocks()[0];
  const lines = textOf(block)
    .match(/(\S+ ?){1,5}/g)
    .map((text, index) => ({text, y: index * 30}));
  fireEvent(block, 'textLayout', {nativeEvent: {lines}});
  View.prototype.measureLayout.mockImplementation((_parent, report) =>
    report(20, 100),
  );

  const detector = screen
    .UNSAFE_getAllByType(GestureDetector)
    .findLast(each => each.findAll(node => node === block).length > 0);
  const touch = (x, y) => ({x, y, absoluteX: x + 20, absoluteY: y + 164});
  act(() =>
    fireGestureHandler(detector.props.gesture, [
      touch(190, 15),
      touch(190, 15),
      touch(70, 45),
    ]),
  );

  for (const row of screen
    .UNSAFE_getByType(WordBoxes.type)
    .findAllByType(View)) {
    const words = row.findAllByType(Text).filter(word => word.props.onLayout);
    act(() =>
      words.forEach((word, i) =>
        word.props.onLayout({
          nativeEvent: {layout: {x: i * 60, y: 0, width: 60, height: 30}},
        }),
      ),
    );
  }
  fireEvent.press(screen.getByLabelText('Pink'));
  expect(await storedHighlights()).toEqual([
    ['pink', textOf(block).split(' ').slice(3, 7).join(' ')],
  ]);
});

test('a keystroke draws only its own box, and a highlight only its own block', async () => {
  const box = screen.getAllByLabelText('Your answer')[0];
  fireEvent.changeText(box, 'a');
  expect(await redrawnBy(() => fireEvent.changeText(box, 'ab'))).toEqual([
    box.props.testID,
  ]);
  expect(await redrawnBy(() => perform(blocks()[1], 'blue'))).toEqual([
    blocks()[1].props.testID,
  ]);
});
