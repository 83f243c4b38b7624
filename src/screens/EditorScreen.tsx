import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ScreenProps } from './routes';

export function EditorScreen({ navigation }: ScreenProps<'Editor'>) {
  return (
    <Screen>
      <ScreenHeader title="Editor" onBack={navigation.goBack} />
    </Screen>
  );
}
