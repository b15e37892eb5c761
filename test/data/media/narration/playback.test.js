import {settle, storageOver} from '../../../support/studyApp.js';
import {HOST, listen, narratedLessons, startListening} from './listening.js';

let app, narrator, player, thursday, friday;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await startListening();
  ({narrator, player, thursday, friday} = app);
});

test('launching touches neither the player nor the files', async () => {
  await settle(2000);
  expect(player.track).toBeNull();
  expect(app.files.list).not.toHaveBeenCalled();
  expect(app.askToNotify).not.toHaveBeenCalled();
});

test('goes from idle through loading to playing, and between playing and paused', async () => {
  expect(app.status()).toBe('idle');
  narrator.play(thursday);
  await settle();
  expect(app.status()).toBe('loading');
  expect(player.track).toMatchObject({
    url: `${HOST}/audio/en/2027-Q1-w02-d5.mp3`,
    title: 'Day 5',
    subtitle: 'Thursday · January 7',
  });
  player.emit('ready');
  expect(app.status()).toBe('playing');

  app.remote({type: 'pause'});
  await settle();
  expect([app.status(), player.isOn]).toEqual(['paused', false]);
  app.remote({type: 'play'});
  await settle();
  expect([app.status(), player.isOn]).toEqual(['playing', true]);
});

test('a pause while loading holds when the track turns up', async () => {
  narrator.play(thursday);
  await settle();
  narrator.pause();
  player.emit('ready');
  await settle(60_000);
  expect([app.status(), player.isOn]).toEqual(['paused', false]);
});

test('skips add up despite late reports, and stop at the ends', async () => {
  await listen(app, thursday, 3);
  app.remote({type: 'skip', seconds: 15});
  player.playFor(1);
  app.remote({type: 'skip', seconds: 15});
  await settle();
  expect([app.position(), player.at]).toEqual([33, 33]);
  narrator.skip(thursday, -45);
  expect(app.position()).toBe(0);
  app.remote({type: 'seek', seconds: 999});
  expect(app.position()).toBe(200);
});

test('follows a player whose seek lands somewhere else', async () => {
  await listen(app, thursday);
  narrator.seekTo(thursday, 100);
  await settle();
  player.at = 80;
  player.playFor(5);
  expect(app.position()).toBe(85);
});

test('after a force-quit it resumes from the last fifth second, in that day and language only', async () => {
  await listen(app, thursday, 13);
  const next = await startListening({disk: app.disk});
  const starts = [];
  for (const day of [next.thursday, next.friday, next.jueves]) {
    await listen(next, day);
    starts.push(next.player.track.startSec);
  }
  expect(starts).toEqual([10, 0, 0]);
});

test('playing another day keeps the exact place in the first', async () => {
  await listen(app, thursday, 13);
  await listen(app, friday, 6);
  const next = await startListening({disk: app.disk});
  await Promise.all([thursday, friday].map(next.narrator.recall));
  expect([next.position(thursday), next.position(friday)]).toEqual([13, 5]);
});

test('moving the scrubber of another day leaves the sound alone', async () => {
  await listen(app, thursday, 3);
  narrator.seekTo(friday, 90);
  await settle();
  expect([player.at, player.isOn, app.position(friday)]).toEqual([3, true, 90]);
});

test('a new recording starts from its beginning', async () => {
  await listen(app, thursday, 30);
  const lessons = narratedLessons({pathOf: (language, id) => `new/${id}.mp3`});
  const next = await startListening({
    disk: app.disk,
    files: app.files,
    lessons,
  });
  await listen(next, next.thursday);
  expect(next.player.track).toMatchObject({
    startSec: 0,
    url: `${HOST}/new/${thursday.id}.mp3`,
  });
});

test('at the end it stops and returns to 0, and the notification plays it again from its file', async () => {
  await listen(app, thursday, 200);
  player.emit('ended');
  player.playFor(5);
  await settle();
  player.emit('ready');
  expect([app.status(), app.position(), player.isOn, player.at]).toEqual([
    'idle',
    0,
    false,
    0,
  ]);
  expect(
    JSON.parse(app.disk.get('narration/position/en/2027-Q1-w02-d5'))
      .positionSec,
  ).toBe(0);

  app.remote({type: 'play'});
  await settle();
  expect(player.track.url).toMatch(/^file:/);
  expect(player.isOn).toBe(true);
});

test('the measured length replaces the listed one, and a start beyond it goes back to 0', async () => {
  narrator.seekTo(thursday, 150);
  narrator.play(thursday);
  await settle();
  player.emit('progress', {positionSec: 40, durationSec: 40});
  await settle();
  expect([app.position(), app.duration(), player.at]).toEqual([0, 40, 0]);
});

test('asks about notifications at the very first Play only, and plays whatever the answer', async () => {
  app.askToNotify.mockRejectedValue(new Error('No activity'));
  await listen(app, thursday);
  expect([app.status(), player.isOn]).toEqual(['playing', true]);
  await listen(app, friday);
  const next = await startListening({
    disk: app.disk,
    askToNotify: app.askToNotify,
  });
  await listen(next, thursday);
  expect(app.askToNotify).toHaveBeenCalledTimes(1);
});

test('plays when storage cannot be read', async () => {
  const storage = storageOver(new Map(), () =>
    Promise.reject(new Error('Locked')),
  );
  const next = await startListening({storage});
  await listen(next, thursday, 6);
  expect([next.status(), next.position()]).toEqual(['playing', 6]);
});
