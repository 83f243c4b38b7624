import { createImportTitle } from './importTitle';
import { createDefaultTitle } from '@/domain/title';

test.each([
  ['IMG_0042.MOV', 'IMG_0042'],
  ['Final v.Leeds', 'Final v.Leeds'],
  ['2nd half.final.mp4', '2nd half.final'],
  ["O'Neill 50% #9; DROP TABLE projects.jpeg", "O'Neill 50% #9; DROP TABLE projects"],
  [' line\n\u0000break .png', 'line break'],
  ['Mu\u0308ller.heic', 'M\u00fcller'],
  ['⚽'.repeat(79) + '🏀🏀.mp4', '⚽'.repeat(79) + '🏀'],
])('titles %j as %j', (fileName, title) => {
  expect(createImportTitle(fileName, 'Default')).toBe(title);
});

test.each([
  null,
  '.mp4',
  '   ',
  '3F2504E0-4F89-41D3-9A0C-0305E82C3301.jpg',
  'trim.3F2504E0-4F89-41D3-9A0C-0305E82C3301.MOV',
])('uses the default title for %j', fileName => {
  expect(createImportTitle(fileName, 'Default')).toBe('Default');
});

test('the default title has the kind and the local date and time', () => {
  expect(createDefaultTitle('image', new Date(2027, 2, 4, 9, 5).getTime())).toBe(
    'Image 4 Mar, 09:05',
  );
});
