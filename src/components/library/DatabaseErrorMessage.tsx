import { StatusMessage } from '@/components/ui/StatusMessage';

export function DatabaseErrorMessage({ onRetry }: { onRetry(): void }) {
  return (
    <StatusMessage
      icon="database"
      title="Can't open your library"
      message="Nothing has been deleted. Free some space or restart this device, then try again. Don't uninstall Chalkover: that would remove your work."
      actions={[{ label: 'Try again', variant: 'main', onPress: onRetry }]}
    />
  );
}
