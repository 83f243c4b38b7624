import { buildLibraryRows, filterByTitle, getLibraryColumns } from './libraryRows';

test.each([
  ['a small phone', 328, 1, false, 2],
  ['a phone in landscape', 812, 1, false, 4],
  ['a phone with the largest text', 358, 2, false, 1],
  ['an upright tablet', 802, 1, true, 3],
  ['a tablet in landscape', 1162, 1, true, 4],
])('the project columns fit %s', (_name, width, fontScale, isTablet, expectedCount) => {
  expect(getLibraryColumns(width, fontScale, isTablet).projectColumnCount).toBe(expectedCount);
});

test('projects fill rows in order, and an empty section has no title', () => {
  const projects = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
  const rows = buildLibraryRows(
    { projects, recordings: [], hasTitles: true },
    { projectColumnCount: 2, recordingColumnCount: 1 },
  );
  expect(rows).toMatchObject([
    { title: 'Projects', count: 3 },
    { projects: [{ id: 'a' }, { id: 'b' }] },
    { projects: [{ id: 'c' }] },
  ]);
});

test.each([
  ['muller', ['Müller free kick']],
  ['KICK goal', ['Goal kick 100%']],
  ['%', ['Goal kick 100%']],
  ['  ', ['Müller free kick', 'Goal kick 100%']],
])('searching for "%s" finds %j', (query, expectedTitles) => {
  const items = [{ title: 'Müller free kick' }, { title: 'Goal kick 100%' }];
  expect(filterByTitle(items, query).map(({ title }) => title)).toEqual(expectedTitles);
});
