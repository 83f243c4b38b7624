import type { LibraryState } from '@/store/libraryStore';
import { createStoreContext } from '@/hooks/createRequiredContext';

export const [LibraryStoreProvider, useLibraryStore] =
  createStoreContext<LibraryState>('LibraryStore');
