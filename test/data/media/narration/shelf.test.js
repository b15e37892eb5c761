import {TIDY_AFTER_MS} from '../../../../data/media/narration/narrator.js';
import {fileNameOf} from '../../../../logic/narration/tracks.js';
import {settle} from '../../../support/studyApp.js';
import {fakeFiles, listen, RECORDING, startListening} from './listening.js';

beforeEach(() => jest.useFakeTimers());

test('soon after launch, parts, replaced recordings and quarters no longer bundled are cleared away', async () => {
  const position = JSON.stringify({
    audioPath: 'a.mp3',
    positionSec: 9,
    durationSec: 99,
  });
  const [oldKey, newKey] = ['2026-Q4', '2027-Q1'].map(
    id => `narration/position/en/${id}-w02-d5`,
  );
  const disk = new Map([
    [oldKey, position],
    [newKey, position],
  ]);
  const {files, thursday, friday, savedDays} = await startListening({disk});
  [
    fileNameOf(thursday),
    fileNameOf({...thursday, id: '2026-Q4-w02-d5'}),
    fileNameOf({...thursday, language: 'pt'}),
    fileNameOf({...friday, audioPath: 'audio/earlier.mp3'}),
    'left-over.part',
  ].forEach(name => files.folder.set(name, RECORDING));

  await settle(TIDY_AFTER_MS);
  expect([...files.folder.keys()]).toEqual([fileNameOf(thursday)]);
  expect(savedDays()).toEqual([5]);
  expect([disk.has(oldKey), disk.has(newKey)]).toEqual([false, true]);
});

test('a day being played and saved at once is fetched once, and outlives a cancel', async () => {
  const files = fakeFiles(
    () => new Promise(resolve => setTimeout(resolve, 3000, RECORDING)),
  );
  const app = await startListening({files});
  await listen(app, app.week.days[0]);
  app.narrator.weeks.save(app.week);
  await settle();
  app.narrator.weeks.cancel(app.week);
  await settle(30_000);
  expect(files.fetch).toHaveBeenCalledTimes(1);
  expect([app.savedDays(), app.weekSave()]).toEqual([[0], undefined]);
});

test('saving again straight after a cancel saves the whole week', async () => {
  const files = fakeFiles(
    () => new Promise(resolve => setTimeout(resolve, 1000, RECORDING)),
  );
  const {narrator, week, savedDays, weekSave} = await startListening({files});
  narrator.weeks.save(week);
  await settle(1500);
  narrator.weeks.cancel(week);
  narrator.weeks.save(week);
  await settle(10_000);
  expect([savedDays().length, weekSave()]).toEqual([7, undefined]);
});
