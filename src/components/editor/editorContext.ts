import type { EditorLayout } from '@/domain/editorLayout';
import { createRequiredContext } from '@/hooks/createRequiredContext';
import type { EditorSession } from '@/hooks/editor/useEditorSession';

export interface EditorContextValue {
  session: EditorSession;
  layout: EditorLayout;
  /** From the countdown to the end of finalizing. No sheet may open meanwhile. */
  isRecording: boolean;
  onBack(): void;
  onOpenToolOptions(): void;
  onOpenLayers(): void;
  onOpenExport(): void;
}

export const [EditorProvider, useEditor] = createRequiredContext<EditorContextValue>('Editor');
