import { createTakeTitle } from './takeTitle';

test('the first recording is Take 1', () => {
  expect(createTakeTitle('Corner', [])).toBe('Corner · Take 1');
});

test('a deleted take does not cause a duplicate number', () => {
  expect(createTakeTitle('Corner', ['Corner · Take 3'])).toBe('Corner · Take 4');
});

test('renamed takes still count', () => {
  expect(createTakeTitle('Corner', ['For the squad', 'For Sam'])).toBe('Corner · Take 3');
});

test('an 80-character project title is shortened to keep the take number', () => {
  expect(createTakeTitle('a'.repeat(80), [])).toBe(`${'a'.repeat(71)} · Take 1`);
});
