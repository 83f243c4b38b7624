import type { ReactNode } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import type { DialogContent } from '@/components/ui/DialogCard';
import { useShowToast } from '@/hooks/appContexts';

interface DeleteDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  /** Rejects when nothing was deleted. */
  onDelete(): Promise<void>;
  onClose(): void;
  children?: ReactNode;
}

export function DeleteDialog({ isOpen, onDelete, onClose, ...text }: DeleteDialogProps) {
  const showToast = useShowToast();

  function confirmDeletion() {
    onClose();
    onDelete().catch(() =>
      showToast("Couldn't delete. Nothing was changed, so try again.", 'error'),
    );
  }

  const content: DialogContent = {
    ...text,
    actions: [
      { label: 'Cancel', onPress: onClose },
      { label: 'Delete', variant: 'destructive', onPress: confirmDeletion },
    ],
  };
  return <Dialog content={isOpen ? content : null} onDismiss={onClose} />;
}
