import { buildLibraryRows, filterByTitle, getLibraryColumns } from './libraryRows';

test.each([
  [328, 1, 2],
  [358, 1, 2],
  [802, 1, 4],
  [1162, 1, 6],
  [358, 2, 1],
  [1162, 2, 4],
])('a width of %d at font scale %d has %d project columns', (width, fontScale, expectedCount) => {
  expect(getLibraryColumns(width, fontScale).projectColumnCount).toBe(expectedCount);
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
