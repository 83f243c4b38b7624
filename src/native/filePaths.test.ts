import { convertPathToUri, convertUriToLocation } from './filePaths';

const PATH = '/tmp/50% + #9 é?.mov';
const URI = 'file:///tmp/50%25%20%2B%20%239%20%C3%A9%3F.mov';

test('encodes each segment of a path', () => {
  expect(convertPathToUri(PATH)).toBe(URI);
});

test('decodes a file URI to its path', () => {
  expect(convertUriToLocation(URI)).toBe(PATH);
});

test.each([PATH, 'content://documents/video%3A12'])('leaves %s as it is', location => {
  expect(convertUriToLocation(location)).toBe(location);
});
