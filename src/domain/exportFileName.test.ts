import { createExportFileName } from './exportFileName';

test.each([
  ['Through ball · Take 2', 'Through ball · Take 2.mp4'],
  ['../../etc/notes', 'etc notes.mp4'],
  ['Live 8 Jan, 16:20', 'Live 8 Jan, 16 20.mp4'],
  ['100% effort #9?', '100 effort 9.mp4'],
  ['.hidden.', 'hidden.mp4'],
  ['line\nbreak', 'line break.mp4'],
  ['half \ud83d emoji', 'half emoji.mp4'],
  ['///', 'Chalkover.mp4'],
])('names %j as %j', (title, expectedName) => {
  expect(createExportFileName(title, 'mp4')).toBe(expectedName);
});

test('80 emoji are shortened to fit a 255-byte name, without splitting one', () => {
  expect(createExportFileName('🏀'.repeat(80), 'mp4')).toBe(`${'🏀'.repeat(60)}.mp4`);
});
