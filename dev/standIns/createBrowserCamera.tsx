import type { Camera, CameraSession } from '@/device/Camera';
import type { CameraPosition } from '@/domain/settings';
import { createCachePath } from '@/storage/storedPaths';
import type { BrowserFileSystem } from './BrowserFileSystem';

/** A webcam does not say which way it faces, so the first is the front camera. */
const POSITIONS: CameraPosition[] = ['front', 'rear'];

const PREVIEW_STYLE = { position: 'absolute', inset: 0, display: 'flex' } as const;

async function listWebcams(): Promise<MediaDeviceInfo[]> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  return devices.filter(({ kind }) => kind === 'videoinput');
}

async function openWebcam(position: CameraPosition): Promise<HTMLVideoElement> {
  const { deviceId } = (await listWebcams())[POSITIONS.indexOf(position)];
  const srcObject = await navigator.mediaDevices.getUserMedia({
    video: { deviceId: { exact: deviceId }, width: 1280, height: 720 },
  });
  const video = Object.assign(document.createElement('video'), { muted: true, srcObject });
  video.style.cssText = 'width: 100%; height: 100%; object-fit: cover';
  if (position === 'front') video.style.transform = 'scaleX(-1)';
  await video.play();
  return video;
}

const getTrack = (video: HTMLVideoElement) => (video.srcObject as MediaStream).getTracks()[0];

function encodeFrame(video: HTMLVideoElement, isMirrored: boolean): Promise<Blob> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  if (isMirrored) context.setTransform(-1, 0, 0, 1, canvas.width, 0);
  context.drawImage(video, 0, 0);
  return canvas.convertToBlob({ type: 'image/jpeg' });
}

export function createBrowserCamera(fileSystem: BrowserFileSystem): Camera {
  return {
    async getCapabilities() {
      const positions = POSITIONS.slice(0, (await listWebcams()).length);
      return { positions, supportsMultiCamera: positions.length === 2 };
    },

    async openSession({ positions, photoPosition, onAvailabilityChange }): Promise<CameraSession> {
      const videos = new Map<CameraPosition | null, HTMLVideoElement>();
      async function closeSession(): Promise<void> {
        videos.forEach(video => getTrack(video).stop());
        videos.clear();
      }

      try {
        for (const position of positions) videos.set(position, await openWebcam(position));
      } catch (error) {
        await closeSession();
        throw error;
      }
      videos.forEach(video =>
        getTrack(video).addEventListener('ended', () => onAvailabilityChange(false)),
      );

      return {
        Preview({ position }) {
          function attachVideo(container: HTMLDivElement | null): void {
            const video = videos.get(position);
            if (!video || !container) return;
            container.replaceChildren(video);
            // A video pauses when it leaves the document.
            video.play().catch(() => {});
          }
          return <div ref={attachVideo} style={PREVIEW_STYLE} />;
        },
        async capturePhoto() {
          const video = videos.get(photoPosition);
          if (!video) throw new Error('No photo output is running');
          const photoPath = createCachePath(fileSystem, 'jpg');
          await fileSystem.writeBlob(
            photoPath,
            await encodeFrame(video, photoPosition === 'front'),
          );
          return photoPath;
        },
        close: closeSession,
      };
    },
  };
}
