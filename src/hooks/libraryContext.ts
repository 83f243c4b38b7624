import type { LibraryState } from '@/store/libraryStore';
import { createStoreContext } from './createRequiredContext';

export const [LibraryStoreProvider, useLibraryStore] =
  createStoreContext<LibraryState>('LibraryStore');
