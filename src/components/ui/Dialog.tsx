import { useState } from 'react';
import { usePresence } from '@/hooks/usePresence';
import { DialogCard, type DialogContent } from './DialogCard';
import { Overlay } from './Overlay';

interface DialogProps {
  /** Null closes the dialog, which keeps showing its last content while it fades out. */
  content: DialogContent | null;
  /** Called for Android's Back and for a tap outside. */
  onDismiss(): void;
}

export function Dialog({ content, onDismiss }: DialogProps) {
  const { isMounted, progress } = usePresence(content !== null);
  const [lastContent, setLastContent] = useState(content);
  if (content !== null && content !== lastContent) setLastContent(content);

  if (!isMounted || lastContent === null) return null;
  return (
    <Overlay
      isOpen={content !== null}
      progress={progress}
      onBack={onDismiss}
      onScrimPress={onDismiss}
    >
      <DialogCard {...lastContent} progress={progress} />
    </Overlay>
  );
}
