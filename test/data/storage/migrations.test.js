import {selectPlaceIn} from '../../../data/state/placeSlice.js';
import {
  selectLanguage,
  selectTextSize,
  selectTheme,
} from '../../../data/state/settingsSlice.js';
import {selectNote} from '../../../data/state/studySelectors.js';
import {migrate} from '../../../data/storage/migrations.js';
import {startStudy, storageOver} from '../../support/studyApp.js';
import format1 from './fixtures/format-1.json';

// The sample is what a release wrote. It must never be edited to make this test pass.
test('a store in format 1 opens whole', async () => {
  const disk = new Map(
    Object.entries(format1).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const app = await startStudy(storageOver(disk));
  const english = await app.openDay('en');
  const spanish = await app.openDay('es');
  const state = app.getState();

  expect(state.storage).toEqual({
    status: 'ready',
    unsaved: {},
    foundDamage: false,
  });
  expect([
    selectTheme(state),
    selectTextSize(state),
    selectLanguage(state),
  ]).toEqual(['dark', 22, 'es']);
  expect(app.answerTo(english, english.blocks[1]).text).toBe(
    'Faith grows by hearing.\n"Rest" 🙏',
  );
  expect(app.answerTo(spanish, spanish.blocks[3]).text).toBe(
    'Una caminata por la montaña',
  );
  expect(selectNote(state, english.week).text).toBe(
    'Open with the grain field.',
  );
  expect(app.colouredWords(english)).toEqual([
    ['green', 'Rest was '],
    ['pink', 'a gift before'],
  ]);
  expect(selectPlaceIn(state, english)).toMatchObject({
    blockId: english.blocks[2].id,
  });
});

test('steps run in order, and after a failure resume from the step that failed', async () => {
  const disk = new Map();
  const steps = [
    jest.fn(),
    jest.fn().mockRejectedValueOnce(new Error('Disk full')),
  ];

  await expect(migrate(storageOver(disk), 1, steps)).rejects.toThrow(
    'Disk full',
  );
  expect(disk.get('format')).toBe('2');

  await expect(migrate(storageOver(disk), 2, steps)).resolves.toBe(3);
  expect(steps.map(step => step.mock.calls.length)).toEqual([1, 2]);
  expect(disk.get('format')).toBe('3');
});
