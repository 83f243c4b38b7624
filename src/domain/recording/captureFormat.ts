import { fitRect, limitSize, type Rect, type Size } from '@/domain/geometry';
import type { Project } from '@/domain/project';
import type { RecordingQuality } from '@/domain/settings';

const FRAME_RATE = 30;
/** Gives 7.5 Mbit/s at 1080p. */
const BITS_PER_PIXEL = 0.12;
const MIN_VIDEO_BIT_RATE = 1_000_000;
/** Hardware H.264 encoders refuse a longer edge, which a panorama would have at 1080p. */
const MAX_OUTPUT_EDGE_PX = 3840;
const WIDE_ASPECT_RATIO = 1.2;

/** Both are in window points. */
export interface ViewportGeometry {
  viewportRect: Rect;
  windowSize: Size;
}

export interface CaptureFormat {
  /** Even numbers of pixels. The crop is letterboxed into this size. */
  outputSize: Size;
  /** Normalised to the app's window, 0 to 1, with the origin at the top left. */
  cropRect: Rect;
  frameRate: number;
  videoBitRate: number;
}

const roundToEven = (value: number): number => Math.max(2, 2 * Math.round(value / 2));

/** The viewport is rounded to whole points, which would make a 16:9 recording 1932 × 1080. */
export function trimToMediaAspect(
  viewportRect: Rect,
  { width, height }: Pick<Project, 'width' | 'height'>,
): Rect {
  return width && height ? fitRect({ width, height }, viewportRect) : viewportRect;
}

/** Clean feed captures the viewport. Otherwise the whole window is captured. */
export function getCropRect(
  { viewportRect, windowSize }: ViewportGeometry,
  isCleanFeed: boolean,
): Rect {
  if (!isCleanFeed) return { x: 0, y: 0, width: 1, height: 1 };
  return {
    x: viewportRect.x / windowSize.width,
    y: viewportRect.y / windowSize.height,
    width: viewportRect.width / windowSize.width,
    height: viewportRect.height / windowSize.height,
  };
}

/** 720 and 1080 set the short edge. Native keeps the pixels of `capturedSize`, given in points. */
export function getOutputSize(
  capturedSize: Size,
  quality: RecordingQuality,
  pixelRatio: number,
): Size {
  const shortEdge = Math.min(capturedSize.width, capturedSize.height);
  const scale = quality === 'native' ? pixelRatio : Number(quality) / shortEdge;
  const { width, height } = limitSize(
    { width: capturedSize.width * scale, height: capturedSize.height * scale },
    MAX_OUTPUT_EDGE_PX,
  );
  return { width: roundToEven(width), height: roundToEven(height) };
}

export function getVideoBitRate({ width, height }: Size): number {
  return Math.max(MIN_VIDEO_BIT_RATE, Math.round(width * height * FRAME_RATE * BITS_PER_PIXEL));
}

export function getCaptureFormat(
  geometry: ViewportGeometry,
  { cleanFeed, quality }: { cleanFeed: boolean; quality: RecordingQuality },
  pixelRatio: number,
): CaptureFormat {
  const capturedSize = cleanFeed ? geometry.viewportRect : geometry.windowSize;
  const outputSize = getOutputSize(capturedSize, quality, pixelRatio);
  return {
    outputSize,
    cropRect: getCropRect(geometry, cleanFeed),
    frameRate: FRAME_RATE,
    videoBitRate: getVideoBitRate(outputSize),
  };
}

/** Wide media in an upright window covers fewer screen pixels than it would after a rotation. */
export function isSharperInLandscape({ viewportRect, windowSize }: ViewportGeometry): boolean {
  const isWide = viewportRect.width / viewportRect.height >= WIDE_ASPECT_RATIO;
  return isWide && windowSize.height > windowSize.width;
}
