import { StyleSheet } from 'react-native';
import { DrawingSettings } from '@/components/settings/DrawingSettings';
import { RecordingSettings } from '@/components/settings/RecordingSettings';
import { StorageSettings } from '@/components/settings/StorageSettings';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SafeContent } from '@/components/ui/SafeContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { APP_VERSION } from '@/domain/appVersion';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from './routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  return (
    <Screen>
      <SafeContent>
        <ScreenHeader title="Settings" onBack={navigation.goBack} />
        <ScrollColumn>
          <RecordingSettings />
          <DrawingSettings />
          <StorageSettings />
          <AppText variant="caption" color="secondaryText" style={styles.note}>
            Everything stays on this device and is left out of its backups. Removing the app removes
            your projects and recordings, so save the ones you want to keep.
          </AppText>
          <RowGroup title="About">
            <Row title="Version" icon="info" value={APP_VERSION} />
            <Row
              title="Open-source licences"
              icon="file-text"
              hasChevron
              onPress={() => navigation.navigate('Licenses')}
            />
          </RowGroup>
        </ScrollColumn>
      </SafeContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg },
});
