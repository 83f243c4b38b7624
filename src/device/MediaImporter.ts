import type { MediaKind } from '@/domain/project';

export type ImportSource = 'photoLibrary' | 'files';

export interface PickedFile {
  /** A `FileSystem` location. */
  location: string;
  name: string | null;
  /** True when `location` is the picker's own copy, which the caller must move or remove. */
  isTemporaryCopy: boolean;
}

export type PickResult =
  { status: 'picked'; file: PickedFile } | { status: 'cancelled' } | { status: 'denied' };

export interface MediaImporter {
  /** Returns the original file, never a transcoded one. */
  pickMedia(kind: MediaKind, source: ImportSource): Promise<PickResult>;
  /** Removes the temporary copies that pickers left when the app was killed. */
  removeTemporaryCopies(): Promise<void>;
}
