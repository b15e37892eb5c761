// Ids nest, and sort in calendar order: 2027-Q1, 2027-Q1-w02, 2027-Q1-w02-d5 (d0 is Saturday).

export const makeWeekId = (quarterId, index) =>
  `${quarterId}-w${String(index).padStart(2, '0')}`;

export const makeDayId = (weekId, weekday) => `${weekId}-d${weekday}`;

export const quarterIdOf = id => id.split('-w')[0];

export const weekIdOf = id => id.split('-d')[0];

export const weekIndexOf = id => Number(weekIdOf(id).split('-w')[1]);
