import { formatDuration } from './format';
import type { Project } from './project';

const RESOLUTION_LABELS: Record<string, string> = {
  '1280x720': '720p',
  '1920x1080': '1080p',
  '2560x1440': '1440p',
  '3840x2160': '4K',
};

/** Returns the Editor's subtitle, such as "1080p · 29.97 fps · 0:08". */
export function describeProject({ mode, width, height, fps, durationMs }: Project): string {
  if (width === null || height === null || mode === 'live') return 'Live camera';
  const dimensions = `${width} × ${height}`;
  if (fps === null || durationMs === null) return dimensions;
  const resolution =
    RESOLUTION_LABELS[`${Math.max(width, height)}x${Math.min(width, height)}`] ?? dimensions;
  return `${resolution} · ${Number(fps.toFixed(2))} fps · ${formatDuration(durationMs)}`;
}
