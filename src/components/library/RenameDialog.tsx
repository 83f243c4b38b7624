import { PromptDialog } from '@/components/ui/PromptDialog';
import { findTitleError } from '@/domain/title';

interface RenameDialogProps {
  isOpen: boolean;
  kind: 'project' | 'recording';
  currentTitle: string;
  /** Receives a valid title. If it throws, the dialog stays open with the typed text. */
  onRename(title: string): void;
  onClose(): void;
}

export function RenameDialog({ isOpen, kind, currentTitle, onRename, onClose }: RenameDialogProps) {
  function submitTitle(title: string): string | null {
    const titleError = findTitleError(title);
    if (titleError !== null) return titleError;
    try {
      onRename(title);
      return null;
    } catch {
      return "The name couldn't be saved. Free some space and try again.";
    }
  }

  return (
    <PromptDialog
      isOpen={isOpen}
      title={`Rename ${kind}`}
      field={{ label: 'Name', autoCapitalize: 'sentences' }}
      initialText={currentTitle}
      submitLabel="Save"
      onSubmit={submitTitle}
      onClose={onClose}
    />
  );
}
