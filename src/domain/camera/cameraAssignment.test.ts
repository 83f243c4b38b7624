import { assignCameras, findPipLimitation } from './cameraAssignment';

const MULTI_CAMERA = { positions: ['front', 'rear'], supportsMultiCamera: true };
const TWO_CAMERAS = { positions: ['front', 'rear'], supportsMultiCamera: false };
const FRONT_ONLY = { positions: ['front'], supportsMultiCamera: false };
const NO_CAMERA = { positions: [], supportsMultiCamera: false };

test.each([
  ['the PIP gets its chosen camera', TWO_CAMERAS, [null, 'rear'], [null, 'rear']],
  ['the PIP falls back to the only camera', FRONT_ONLY, [null, 'rear'], [null, 'front']],
  ['Live falls back to the only camera', FRONT_ONLY, ['rear', 'front'], ['front', null]],
  ['over Live, the PIP gets the other camera', MULTI_CAMERA, ['rear', 'rear'], ['rear', 'front']],
  ['Live wins without multi-camera support', TWO_CAMERAS, ['rear', 'front'], ['rear', null]],
  ['Live alone opens one camera', MULTI_CAMERA, ['rear', null], ['rear', null]],
  ['nothing is assigned without a camera', NO_CAMERA, ['rear', 'front'], [null, null]],
])('%s', (_name, capabilities, [live, pip], [expectedLive, expectedPip]) => {
  expect(assignCameras(capabilities, { live, pip })).toEqual({
    live: expectedLive,
    pip: expectedPip,
  });
});

test.each([
  [null, MULTI_CAMERA],
  ['noMultiCamera', TWO_CAMERAS],
  ['singleCamera', FRONT_ONLY],
  ['noCamera', NO_CAMERA],
])('over Live, the PIP limitation is %s', (expected, capabilities) => {
  expect(findPipLimitation(capabilities, true)).toBe(expected);
});
