import {execFileSync} from 'node:child_process';
import fc from 'fast-check';
import {
  pickQuarter,
  positionInQuarter,
  shiftDate,
} from '../../logic/calendar.js';

const QUARTER = {startDate: '2026-12-26', endDate: '2027-03-26'};

// A process cannot change its zone under Jest, so each zone gets a process of its own.
const EVERY_DAY = `
  import {dateOf, positionInQuarter} from './logic/calendar.js';
  const at = (day, hour, minute) =>
    positionInQuarter({startDate: '2026-12-26'}, dateOf(new Date(2026, 11, 26 + day, hour, minute)));
  const days = Array.from({length: 364}, (_, day) => [at(day, 0, 1), at(day, 0, 30), at(day, 23, 59)]);
  console.log(JSON.stringify(days));`;

test.each([
  'Pacific/Pago_Pago',
  'America/New_York',
  'America/Santiago',
  'Europe/Lisbon',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('no day is early, doubled or skipped in %s', zone => {
  const output = execFileSync(
    process.execPath,
    ['--input-type=module', '-e', EVERY_DAY],
    {env: {TZ: zone}},
  );
  expect(JSON.parse(output)).toEqual(
    Array.from({length: 364}, (_, day) =>
      Array(3).fill({weekIndex: Math.floor(day / 7) + 1, weekday: day % 7}),
    ),
  );
});

test('the weekday is 0 on Saturday', () => {
  fc.assert(
    fc.property(fc.nat(90), days => {
      const date = shiftDate(QUARTER.startDate, days);
      expect(positionInQuarter(QUARTER, date).weekday).toBe(
        (new Date(date).getUTCDay() + 1) % 7,
      );
    }),
  );
});

test.each([
  ['2026-01-01', 0],
  ['2027-03-26', 0],
  ['2027-03-27', 1],
  ['2030-01-01', 1],
])('on %s the quarter shown is number %i', (date, index) => {
  const quarters = [QUARTER, {startDate: '2027-03-27', endDate: '2027-06-25'}];
  expect(pickQuarter(quarters, date)).toBe(quarters[index]);
});
