import { checkFileSize, checkFreeSpace, checkResolution } from './importRules';

const checkSize = (width, height) => () =>
  checkResolution({ codedSize: { width, height }, displaySize: { width, height } });

test.each([
  [3840, 2160],
  [2160, 3840],
])('accepts %d × %d', (width, height) => {
  expect(checkSize(width, height)).not.toThrow();
});

test.each([
  [3842, 2160],
  [3840, 2162],
  [2160, 4096],
])('refuses %d × %d and names it', (width, height) => {
  expect(checkSize(width, height)).toThrow(`This video is ${width} × ${height}.`);
});

test('accepts anamorphic 4K that displays wider', () => {
  const format = {
    codedSize: { width: 3840, height: 2160 },
    displaySize: { width: 5120, height: 2160 },
  };

  expect(() => checkResolution(format)).not.toThrow();
});

test('the size limit is exactly 4 GiB', () => {
  expect(() => checkFileSize(4_294_967_296)).not.toThrow();
  expect(() => checkFileSize(4_294_967_297)).toThrow('larger than 4 GB');
});

test('needs exactly 1.2 times the file size free', () => {
  expect(() => checkFreeSpace(1000, 1200)).not.toThrow();
  expect(() => checkFreeSpace(1000, 1199)).toThrow('Free up');
});

test('says how much space is missing', () => {
  expect(() => checkFreeSpace(100 * 1024 ** 2, 70 * 1024 ** 2)).toThrow('another 50 MB');
});
