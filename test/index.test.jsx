import {launchPhoneApp, pass} from './support/phoneApp.jsx';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {fireEvent, screen} from '@testing-library/react-native';

jest.mock('../app.json', () => ({
  ...jest.requireActual('../app.json'),
  mediaHost: '',
}));

test("the phone's entry point opens today's reading and saves an answer", async () => {
  expect(await launchPhoneApp()).toBe('Berea');
  expect(screen.getByText('Thursday · January 7')).toBeOnTheScreen();
  expect(
    jest.requireMock('@sayem314/react-native-keep-awake/NativeKCKeepAwake')
      .activate,
  ).toHaveBeenCalled();

  fireEvent.changeText(
    screen.getAllByLabelText('Your answer')[0],
    'Faith grows by hearing',
  );
  await pass(500);
  expect(AsyncStorage.setItem).toHaveBeenLastCalledWith(
    expect.stringMatching(/^answer\/en\/2027-Q1-w02-d5\//),
    expect.stringContaining('Faith grows by hearing'),
  );

  fireEvent.press(screen.getByText('Gen. 2:2, 3'));
  await pass(100);
  expect(screen.getByText(/God blessed the seventh day/)).toBeOnTheScreen();
});

test("every screen draws with the phone's own components", async () => {
  await launchPhoneApp();
  for (const name of ['myAnswers', 'settings', 'overview']) {
    fireEvent.press(screen.getByLabelText('Menu'));
    fireEvent.press(screen.getByTestId(`sideMenu.${name}`));
    await pass(100);
    expect(screen.getByTestId(name)).toBeOnTheScreen();
  }
  fireEvent.press(screen.getByText('Review for class'));
  await pass(1000);
  expect(screen.getByTestId('review.summary')).toBeOnTheScreen();
});

test('with no media host there is no narration, no video and no request', async () => {
  global.fetch = jest.fn();
  await launchPhoneApp();
  expect(screen.queryByLabelText('Play')).toBeNull();
  fireEvent.press(screen.getByText('Videos'));
  await pass(1000);
  expect(screen.getByText('No videos for this week')).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});
