import { Dialog } from '@/components/ui/Dialog';
import type { DialogContent } from '@/components/ui/DialogCard';
import { useDevice } from '@/hooks/appContexts';
import type { ExportControl } from '@/hooks/useExport';

export function PhotoAccessDialog({ control }: { control: ExportControl }) {
  const { permissions } = useDevice();

  function openSettings() {
    control.dismissDenial();
    void permissions.openSettings();
  }

  const content: DialogContent = {
    icon: 'lock',
    title: 'Photo access is off',
    message:
      'Allow Chalkover to add to your photo library in Settings, or use Save to Files instead.',
    actions: [
      { label: 'Not now', onPress: control.dismissDenial },
      { label: 'Open Settings', variant: 'main', onPress: openSettings },
    ],
  };
  return (
    <Dialog
      content={control.isPhotoAccessDenied ? content : null}
      onDismiss={control.dismissDenial}
    />
  );
}
