export type MediaKind = 'video' | 'image';
export type ProjectMode = MediaKind | 'live';

/** Paths are relative to `FileSystem.dataDirectory`. Dates are Unix epoch milliseconds. */
export interface Project {
  id: string;
  title: string;
  mode: ProjectMode;
  /** Null for a live project. */
  mediaPath: string | null;
  /** MIME type, detected from the content. */
  mediaType: string | null;
  durationMs: number | null;
  /** Display size in pixels, after rotation and pixel aspect ratio. */
  width: number | null;
  height: number | null;
  fps: number | null;
  thumbnailPath: string | null;
  /** The frame on which the Editor reopens. */
  lastFrameIndex: number;
  createdAt: number;
  updatedAt: number;
}
