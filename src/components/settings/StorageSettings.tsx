import { useCallback, useEffect, useState } from 'react';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatBytes } from '@/domain/format';
import { useServiceContext, useShowToast } from '@/hooks/appContexts';
import { clearCache, measureStorageUsage, type StorageUsage } from '@/services/storageUsage';
import { StorageMeter } from './StorageMeter';

export function StorageSettings() {
  const context = useServiceContext();
  const showToast = useShowToast();
  const [usage, setUsage] = useState<StorageUsage | null>(null);
  const [hasError, setHasError] = useState(false);

  const measureUsage = useCallback(() => {
    setHasError(false);
    measureStorageUsage(context).then(setUsage, () => setHasError(true));
  }, [context]);
  useEffect(measureUsage, [measureUsage]);

  async function handleClearCache() {
    try {
      await clearCache(context);
      showToast('Cache cleared. Projects and recordings are kept.');
    } catch {
      showToast("Couldn't clear all of the cache. Try again.", 'error');
    }
    measureUsage();
  }

  return (
    <RowGroup title="Storage">
      {hasError ? (
        <Row
          title="Couldn't measure storage"
          description="Tap to try again"
          icon="refresh-cw"
          onPress={measureUsage}
        />
      ) : (
        <StorageMeter usage={usage} />
      )}
      <Row
        title="Clear cache"
        icon="trash"
        value={usage ? formatBytes(usage.cacheBytes) : undefined}
        onPress={handleClearCache}
      />
    </RowGroup>
  );
}
