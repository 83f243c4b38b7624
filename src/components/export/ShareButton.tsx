import { Button } from '@/components/ui/Button';
import type { ExportControl } from '@/hooks/useExport';

export function ShareButton({ control }: { control: ExportControl }) {
  return (
    <Button
      label="Share"
      icon="share"
      variant="main"
      isBusy={control.busyDestination === 'shareFile'}
      onPress={() => control.startExport('shareFile')}
    />
  );
}
