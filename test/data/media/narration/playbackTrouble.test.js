import {
  LOAD_LIMIT_MS,
  STALL_LIMIT_MS,
} from '../../../../data/media/narration/playback.js';
import {settle} from '../../../support/studyApp.js';
import {fakePlayer, listen, noDownloads, startListening} from './listening.js';

beforeEach(() => jest.useFakeTimers());

describe('with only the stream', () => {
  let app;
  beforeEach(async () => {
    app = await startListening({files: noDownloads()});
  });

  test.each([
    ['fails', () => app.player.emit('failed')],
    ['hangs', () => settle(LOAD_LIMIT_MS)],
  ])(
    'a load that %s ends in the error state, and Retry plays',
    async (_, goWrong) => {
      app.narrator.play(app.thursday);
      await settle();
      app.player.emit('buffering');
      await goWrong();
      await settle();
      expect([app.status(), app.player.track]).toEqual([
        'error: unreachable',
        null,
      ]);
      await listen(app, app.thursday);
      expect(app.status()).toBe('playing');
    },
  );

  test.each([
    ['an error', () => app.player.emit('failed')],
    ['endless buffering', () => settle(STALL_LIMIT_MS)],
  ])(
    'a drop that shows as %s pauses where the sound ran out',
    async (_, goWrong) => {
      await listen(app, app.thursday, 42);
      app.player.emit('buffering');
      await goWrong();
      await settle();
      expect([app.status(), app.position(), app.player.isOn]).toEqual([
        'paused: dropped',
        42,
        false,
      ]);
      await listen(app, app.thursday);
      expect(app.player.track.startSec).toBe(42);
    },
  );

  test('a short wait for data is no drop', async () => {
    await listen(app, app.thursday, 5);
    app.player.emit('buffering');
    await settle(STALL_LIMIT_MS - 1);
    expect(app.status()).toBe('playing: buffering');
    app.player.emit('ready');
    await settle(60_000);
    expect(app.status()).toBe('playing');
  });

  test('a failure while paused shows nothing, and Play loads afresh', async () => {
    await listen(app, app.thursday, 7);
    app.narrator.pause();
    app.player.emit('failed');
    expect(app.status()).toBe('paused');
    await listen(app, app.thursday);
    expect(app.player.track.startSec).toBe(7);
  });

  test('a disk too full even for the folder does not stop the sound', async () => {
    app.files.list.mockRejectedValue(new Error('ENOSPC'));
    await listen(app, app.thursday, 6);
    expect([app.status(), app.savedDays()]).toEqual(['playing', []]);
  });
});

describe('once a day has been played', () => {
  let app;
  beforeEach(async () => {
    app = await startListening();
    await listen(app, app.thursday, 42);
  });

  test('it plays from its file after a restart, with no request', async () => {
    const next = await startListening({files: app.files});
    await listen(next, next.thursday);
    expect(next.player.track.url).toMatch(/^file:/);
    expect(app.files.fetch).toHaveBeenCalledTimes(1);
    await listen(next, next.jueves);
    expect(next.player.track.url).toMatch(/^https:.*\/es\//);
  });

  test.each(['failed', 'buffering'])(
    'its file takes over from a stream that reports "%s"',
    async event => {
      app.player.emit(event);
      await settle();
      expect(app.player).toMatchObject({
        isOn: true,
        at: 42,
        track: {url: expect.stringMatching(/^file:/)},
      });
    },
  );

  test('a file that will not open is deleted, and the stream takes over', async () => {
    const next = await startListening({files: app.files});
    next.narrator.play(next.thursday);
    await settle();
    next.player.emit('failed');
    await settle();
    expect(app.files.folder.size).toBe(0);
    expect(next.player.track.url).toMatch(/^https:/);
  });

  test('a player that refuses to start costs no file and blames no connection', async () => {
    const player = fakePlayer(() =>
      Promise.reject(new Error('In the background')),
    );
    const next = await startListening({files: app.files, player});
    next.narrator.play(next.thursday);
    await settle();
    expect([next.status(), next.savedDays()]).toEqual([
      'error: unplayable',
      [5],
    ]);
  });
});
