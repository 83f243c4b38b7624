import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import type { ImportSource } from '@/device/MediaImporter';
import type { MediaKind } from '@/domain/project';
import { useDevice } from '@/hooks/appContexts';
import type { ImportStep } from '@/hooks/library/useImportFlow';
import { spacing } from '@/theme/tokens';

const FORMAT_HINTS = {
  video: 'MP4 or MOV, up to 4K and 4 GB. Chalkover keeps its own copy on this device.',
  image: 'JPG, PNG or HEIC. Chalkover keeps its own copy on this device.',
};

interface ImportSourcesProps {
  kind: MediaKind;
  step: ImportStep;
  onSelect(source: ImportSource): void;
}

export function ImportSources({ kind, step, onSelect }: ImportSourcesProps) {
  const { permissions } = useDevice();

  const getSourceProps = (source: ImportSource) => ({
    // The iOS pickers download and copy the file before they return.
    isBusy: step.name === 'picking' && step.source === source,
    hasChevron: true,
    onPress: () => onSelect(source),
  });

  return (
    <>
      {step.name === 'failed' && <Notice title={step.error.title} message={step.error.message} />}
      {step.name === 'denied' && (
        <Notice
          icon="lock"
          title="Photo access is off"
          message={`Chalkover needs it to copy the ${kind} you choose. Allow it in Settings, or choose from Files instead.`}
        />
      )}
      <RowGroup>
        {step.name === 'denied' && (
          <Row
            title="Open Settings"
            icon="settings"
            hasChevron
            onPress={permissions.openSettings}
          />
        )}
        <Row title="Photo Library" icon="image" {...getSourceProps('photoLibrary')} />
        <Row title="Files" icon="folder" {...getSourceProps('files')} />
      </RowGroup>
      <AppText variant="caption" color="secondaryText" style={styles.hint}>
        {FORMAT_HINTS[kind]}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: spacing.lg },
});
