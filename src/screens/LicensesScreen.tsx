import { useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SafeContent } from '@/components/ui/SafeContent';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { Sheet } from '@/components/ui/Sheet';
import licenses from '@/data/licenses.json';
import type { ScreenProps } from './routes';

/** `npm run licenses` generates the list. */
export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>) {
  const [selectedLicense, setSelectedLicense] = useState(licenses[0]);
  const [isOpen, setIsOpen] = useState(false);

  function showLicense(license: typeof selectedLicense) {
    setSelectedLicense(license);
    setIsOpen(true);
  }

  return (
    <Screen>
      <SafeContent>
        <ScreenHeader title="Open-source licences" onBack={navigation.goBack} />
        <ScrollColumn>
          <RowGroup>
            {licenses.map(license => (
              <Row
                key={license.name}
                title={license.name}
                description={license.spdxId}
                hasChevron
                onPress={() => showLicense(license)}
              />
            ))}
          </RowGroup>
        </ScrollColumn>
      </SafeContent>
      <Sheet isOpen={isOpen} title={selectedLicense.name} onClose={() => setIsOpen(false)}>
        <AppText color="secondaryText">{selectedLicense.text}</AppText>
      </Sheet>
    </Screen>
  );
}
