import { Sheet } from '@/components/ui/Sheet';
import type { MediaKind, Project } from '@/domain/project';
import { useShowToast } from '@/hooks/appContexts';
import { useImportFlow } from '@/hooks/library/useImportFlow';
import { CopyProgress } from './CopyProgress';
import { ImportSources } from './ImportSources';

interface ImportSheetProps {
  isOpen: boolean;
  kind: MediaKind;
  onClose(): void;
  onImported(project: Project): void;
}

/** Closing the sheet cancels an import in progress. */
export function ImportSheet({ isOpen, kind, onClose, onImported }: ImportSheetProps) {
  const showToast = useShowToast();
  const { step, startImport, resetImport } = useImportFlow(project => {
    resetImport();
    onClose();
    onImported(project);
  });

  function cancelImport() {
    if (step.name === 'copying') showToast('Import cancelled');
    resetImport();
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={`${step.name === 'copying' ? 'Importing' : 'Import'} ${kind}`}
      isScrimDismissible={step.name !== 'picking' && step.name !== 'copying'}
      onClose={cancelImport}
    >
      {step.name === 'copying' ? (
        <CopyProgress
          label={step.fileName ?? 'Copying into Chalkover'}
          percent={step.percent}
          onCancel={cancelImport}
        />
      ) : (
        <ImportSources kind={kind} step={step} onSelect={source => startImport(kind, source)} />
      )}
    </Sheet>
  );
}
