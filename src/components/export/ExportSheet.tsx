import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import type { Project } from '@/domain/project';
import { useServiceContext } from '@/hooks/appContexts';
import { useExport } from '@/hooks/useExport';
import { exportFile, type ExportDestination } from '@/services/exportFile';
import { PhotoAccessDialog } from './PhotoAccessDialog';
import { ProjectRecordings } from './ProjectRecordings';
import { SaveRows } from './SaveRows';
import { ShareButton } from './ShareButton';

const SUBJECTS = { video: 'This frame', image: 'This image', live: 'The camera picture' };

interface ExportSheetProps {
  isOpen: boolean;
  onClose(): void;
  project: Project;
  /** Writes the picture with its drawings as a JPEG in the cache, and returns its path. */
  renderImage(): Promise<string>;
  onOpenRecording(recordingId: string): void;
}

export function ExportSheet({
  isOpen,
  onClose,
  project,
  renderImage,
  onOpenRecording,
}: ExportSheetProps) {
  const context = useServiceContext();

  async function exportImage(destination: ExportDestination) {
    const path = await renderImage();
    try {
      return await exportFile(context, destination, {
        path,
        title: project.title,
        mimeType: 'image/jpeg',
      });
    } finally {
      await Promise.allSettled([context.device.fileSystem.remove(path)]);
    }
  }
  const exportControl = useExport(exportImage, onClose);

  function openRecording(recordingId: string) {
    onClose();
    onOpenRecording(recordingId);
  }

  return (
    <>
      <Sheet isOpen={isOpen} title="Export" onClose={onClose}>
        <View style={styles.subject}>
          <AppText variant="row">{SUBJECTS[project.mode]}, with its drawings</AppText>
          <AppText variant="caption" color="secondaryText">
            A JPEG of the whole picture, without zoom or the camera window
          </AppText>
        </View>
        <ShareButton control={exportControl} />
        <RowGroup>
          <SaveRows control={exportControl} />
        </RowGroup>
        <ProjectRecordings projectId={project.id} onOpen={openRecording} />
      </Sheet>
      <PhotoAccessDialog control={exportControl} />
    </>
  );
}

const styles = StyleSheet.create({
  subject: { gap: 2 },
});
