import {configureStore} from '@reduxjs/toolkit';
import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {RuntimeContext} from '../../../data/hooks.js';
import {
  playbackSlice,
  statusChanged,
} from '../../../data/state/playbackSlice.js';
import {PAUSE_SCRIPT} from '../../../logic/videos/playerScripts.js';
import {usePlayerFrame} from '../../../pages/Videos/usePlayerFrame.js';

const PAGE = 'https://tube.example/embed/1';
const FILE = 'https://media.example/1.mp4';
const AWAY = {url: 'https://other.example/', isTopFrame: true};

jest.useFakeTimers();

function play(embedUrl) {
  const store = configureStore({reducer: {playback: playbackSlice.reducer}});
  const runtime = {narrator: {pause: jest.fn()}};
  const [onFailure, run] = [jest.fn(), jest.fn()];
  const wrapper = ({children}) => (
    <RuntimeContext value={runtime}>
      <Provider store={store}>{children}</Provider>
    </RuntimeContext>
  );
  const {result} = renderHook(() => usePlayerFrame({embedUrl, onFailure}), {
    wrapper,
  });
  const frame = () => result.current.frameProps;
  frame().ref.current = {run};
  return {
    ...runtime,
    store,
    onFailure,
    run,
    frame,
    isLoading: () => result.current.isLoading,
  };
}

test('a provider’s page is ready once it has loaded, a file only once its video is', () => {
  const [page, file] = [play(PAGE), play(FILE)];
  act(() => [page, file].forEach(({frame}) => frame().onLoad()));
  expect([page.isLoading(), file.isLoading()]).toEqual([false, true]);
  act(() => file.frame().onMessage('ready 0'));
  expect(file.isLoading()).toBe(false);
});

test('only a video that is still loading fails after 45 seconds', () => {
  const [slow, loaded] = [play(PAGE), play(PAGE)];
  act(() => loaded.frame().onLoad());
  act(() => jest.advanceTimersByTime(45000));
  expect(slow.onFailure).toHaveBeenCalledTimes(1);
  expect(loaded.onFailure).not.toHaveBeenCalled();
});

test('a file that breaks off says how far it got', () => {
  const {frame, onFailure} = play(FILE);
  frame().onMessage('failed 754');
  expect(onFailure).toHaveBeenCalledWith(754);
});

test('a redirect to another site fails the video, but a refused inner frame does not', () => {
  const {frame, onFailure} = play(PAGE);
  expect(
    frame().mayLoad({url: 'http://other.example/', isTopFrame: false}),
  ).toBe(false);
  expect(onFailure).not.toHaveBeenCalled();
  expect(frame().mayLoad(AWAY)).toBe(false);
  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('a link to another site does nothing, and the player closes if it loads regardless', () => {
  const {frame, onFailure} = play(PAGE);
  act(() => frame().onLoad());
  frame().onAddress(PAGE);
  expect(frame().mayLoad(AWAY)).toBe(false);
  expect(onFailure).not.toHaveBeenCalled();
  frame().onAddress(AWAY.url);
  expect(onFailure).toHaveBeenCalledTimes(1);
});

test('the video and narration each pause when the other starts', () => {
  const {frame, narrator, store, run} = play(PAGE);
  expect(narrator.pause).toHaveBeenCalledTimes(1);
  act(() => frame().onLoad());
  expect(run).not.toHaveBeenCalled();
  act(() => store.dispatch(statusChanged({track: null, status: 'playing'})));
  expect(run).toHaveBeenCalledWith(PAUSE_SCRIPT);
  frame().onMessage('playing 12');
  expect(narrator.pause).toHaveBeenCalledTimes(2);
});
