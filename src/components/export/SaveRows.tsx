import { Row } from '@/components/ui/Row';
import type { ExportControl } from '@/hooks/useExport';

/** The two save destinations, as rows of a `RowGroup`. */
export function SaveRows({ control }: { control: ExportControl }) {
  return (
    <>
      <Row
        title="Save to Photos"
        icon="image"
        isBusy={control.busyDestination === 'saveToPhotos'}
        onPress={() => control.startExport('saveToPhotos')}
      />
      <Row
        title="Save to Files"
        icon="folder"
        isBusy={control.busyDestination === 'saveToFiles'}
        onPress={() => control.startExport('saveToFiles')}
      />
    </>
  );
}
