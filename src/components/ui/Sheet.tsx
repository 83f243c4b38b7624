import type { ReactNode } from 'react';
import { usePresence } from '@/hooks/usePresence';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';

export interface SheetProps {
  isOpen: boolean;
  title: string;
  onClose(): void;
  /** False when `children` is a virtualised list, which scrolls by itself and needs a height. */
  isScrollable?: boolean;
  /** False while closing would cancel work, so that a stray tap outside does not. */
  isScrimDismissible?: boolean;
  children: ReactNode;
}

/** Rises from the bottom, or slides in from the right on a phone in landscape. */
export function Sheet({ isOpen, isScrimDismissible = true, ...panelProps }: SheetProps) {
  const { isMounted, progress } = usePresence(isOpen);
  if (!isMounted) return null;
  return (
    <Overlay
      isOpen={isOpen}
      progress={progress}
      onBack={panelProps.onClose}
      onScrimPress={isScrimDismissible ? panelProps.onClose : undefined}
    >
      <SheetPanel progress={progress} {...panelProps} />
    </Overlay>
  );
}
