import { box, fileTypeBox, text, zeros } from '@test/fixtures/mp4/boxes';
import { detectImageType, detectVideoType } from './mediaType';

test.each([
  ['MP4', fileTypeBox('mp42', 'isom'), 'video/mp4', null],
  ['a camera brand', fileTypeBox('XAVC', 'mp42'), 'video/mp4', null],
  ['QuickTime', fileTypeBox('qt  ', 'qt  '), 'video/quicktime', null],
  ['QuickTime without ftyp', box('wide'), 'video/quicktime', null],
  ['JPEG', Buffer.from('ffd8ffe100104578', 'hex'), null, 'image/jpeg'],
  ['PNG', Buffer.from('89504e470d0a1a0a', 'hex'), null, 'image/png'],
  ['HEIC', fileTypeBox('heic', 'mif1'), null, 'image/heic'],
  ['HEIC under the generic brand', fileTypeBox('mif1', 'mif1', 'heic'), null, 'image/heic'],
  ['AVIF', fileTypeBox('avif', 'mif1'), null, null],
  ['WebM', Buffer.from('1a45dfa39f428681', 'hex'), null, null],
  ['GIF', text('GIF89a..'), null, null],
  ['an ftyp without a brand', box('ftyp'), null, null],
  ['two bytes', Buffer.of(0xff, 0xd8), null, null],
  ['nothing', zeros(0), null, null],
])('detects %s', (_name, header, videoType, imageType) => {
  expect([detectVideoType(header), detectImageType(header)]).toEqual([videoType, imageType]);
});

test('ignores a brand name that follows ftyp', () => {
  expect(detectImageType(Buffer.concat([fileTypeBox('isom'), text('heic')]))).toBeNull();
});
