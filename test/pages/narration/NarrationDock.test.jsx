import 'react-native-gesture-handler/jestSetup.js';
import {act, render, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {RuntimeContext} from '../../../data/hooks.js';
import {NarrationDock} from '../../../pages/narration/NarrationDock.jsx';
import {SaveWeek} from '../../../pages/narration/SaveWeek.jsx';
import {
  listen,
  narratedLessons,
  startListening,
} from '../../data/media/narration/listening.js';

const INSETS = {top: 0, left: 0, right: 0, bottom: 34};

const show = (runtime, children) =>
  render(
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
      </Provider>
    </RuntimeContext>,
  );

const narrationOf = day => (
  <>
    <NarrationDock day={day} />
    <SaveWeek week={day.week} />
  </>
);

beforeEach(() => jest.useFakeTimers());

test('shows nothing without a media host', async () => {
  const {runtime, thursday} = await startListening();
  show({...runtime, narrator: null}, narrationOf(thursday));
  expect(screen.toJSON()).toBeNull();
});

test('shows nothing for lessons that have no recordings', async () => {
  const {runtime, thursday} = await startListening({
    lessons: narratedLessons({pathOf: () => null}),
  });
  show(runtime, narrationOf(thursday));
  expect(screen.toJSON()).toBeNull();
});

test('stays clear of the home bar', async () => {
  const {runtime, thursday} = await startListening();
  show(runtime, <NarrationDock day={thursday} />);
  expect(screen.getByTestId('narration')).toHaveStyle({paddingBottom: 34});
});

test('progress redraws the bar of its own day, and no other part of narration', async () => {
  const app = await startListening();
  const onRender = jest.fn();
  show(
    app.runtime,
    <>
      <NarrationDock day={app.thursday} />
      <Profiler id="others" onRender={onRender}>
        {narrationOf(app.friday)}
      </Profiler>
    </>,
  );
  await act(() => listen(app, app.thursday));
  onRender.mockClear();
  await act(async () => app.player.playFor(72));
  expect(screen.getByText('1:12')).toBeOnTheScreen();
  expect(onRender).not.toHaveBeenCalled();
});
