import fc from 'fast-check';
import {fileNameOf, keyOf} from '../../../../logic/narration/tracks.js';
import {settle} from '../../../support/studyApp.js';
import {fakePlayer, narratedLessons, startListening} from './listening.js';

const lessons = narratedLessons();

// Each day keeps to a stretch of seconds of its own, so a position tells which day it came from.
const STRETCH = 60;
const startOf = index => index * STRETCH + 1;
const ownerOf = seconds => Math.floor(seconds / STRETCH);

const step = fc.record({
  action: fc.constantFrom(
    ...['play', 'obey', 'obey', 'report', 'deliver'].flatMap(name => [
      name,
      name,
    ]),
    'pause',
    'stop',
    'seek',
    'remotePlay',
    'catchUp',
    'wait',
  ),
  index: fc.nat(2),
  event: fc.constantFrom(
    'ready',
    'ready',
    'progress',
    'progress',
    'progress',
    'buffering',
    'failed',
  ),
});

async function run(steps) {
  const commands = [];
  const events = [];
  const player = fakePlayer(() => new Promise(obey => commands.push(obey)));
  const app = await startListening({player, lessons});
  const {narrator} = app;
  const days = [app.thursday, app.friday, app.jueves];
  const playback = () => app.runtime.store.getState().playback;
  days.forEach((day, index) => narrator.seekTo(day, startOf(index)));
  let chosen = null;
  let wantsSound = false;

  const holdsChosen = () =>
    [
      `file:///${fileNameOf(chosen)}`,
      `${app.host}/${chosen.audioPath}`,
    ].includes(player.track?.url);
  const {play} = player;
  let wrongStarts = 0;
  player.play = () => {
    wrongStarts += holdsChosen() ? 0 : 1;
    return play();
  };

  async function catchUp() {
    do {
      commands.shift()?.();
      await settle();
    } while (commands.length > 0);
    const isListening = ['loading', 'playing'].includes(playback().status);
    expect(player.isOn).toBe(isListening);
    if (isListening) {
      expect(wantsSound).toBe(true);
      expect(keyOf(playback().track)).toBe(keyOf(chosen));
      expect(holdsChosen()).toBe(true);
    }
  }

  const actions = {
    play: ({index}) => narrator.play((chosen = days[index])),
    remotePlay: () => app.remote({type: 'play'}),
    pause: narrator.pause,
    stop: narrator.stop,
    seek: ({index}) => narrator.seekTo(days[index], startOf(index) + 10),
    obey() {
      commands.shift()?.();
      return settle();
    },
    report({event: type}) {
      const report = {
        type,
        trackId: player.track?.id,
        positionSec: player.at + 6,
        durationSec: 200,
      };
      events.push(...Array(type === 'progress' ? 5 : 1).fill(report));
    },
    deliver: ({index}) =>
      (index ? events.splice(0).reverse() : events.splice(-1)).forEach(
        player.listener,
      ),
    wait: () => settle(11_000),
    catchUp,
  };
  const wishes = {play: true, remotePlay: true, pause: false, stop: false};

  for (const {action, ...details} of [...steps, {action: 'catchUp'}]) {
    wantsSound = wishes[action] ?? wantsSound;
    await actions[action](details);
    const stored = days.map(day =>
      app.disk.get(`narration/position/${keyOf(day)}`),
    );
    expect(days.map(day => ownerOf(app.position(day)))).toEqual([0, 1, 2]);
    expect(
      stored.map((text, index) =>
        text ? ownerOf(JSON.parse(text).positionSec) : index,
      ),
    ).toEqual([0, 1, 2]);
  }
  expect(wrongStarts).toBe(0);
  jest.clearAllTimers();
}

test('quick presses, a slow player and late events never play the wrong track or misfile a position', async () => {
  jest.useFakeTimers();
  await fc.assert(
    fc.asyncProperty(fc.array(step, {maxLength: 60, size: 'max'}), run),
    {numRuns: 250},
  );
});
