import { ActivityIndicator } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useColors } from '@/hooks/useColors';
import { controlStyles } from './controlStyles';

const MESSAGES = {
  missing: {
    title: 'The media file is missing',
    message:
      "This project's video or image is no longer on this device. Import it again to start a new project. Recordings made from it are still in the library.",
  },
  failed: {
    title: "This project couldn't be opened",
    message: 'Nothing was changed. Go back and try again, or restart Chalkover.',
  },
};

interface EditorPlaceholderProps {
  status: 'loading' | keyof typeof MESSAGES;
  onBack(): void;
}

export function EditorPlaceholder({ status, onBack }: EditorPlaceholderProps) {
  const colors = useColors();
  return (
    <Screen>
      <SafeAreaView style={controlStyles.fill}>
        <ScreenHeader title="" onBack={onBack} />
        {status === 'loading' ? (
          <ActivityIndicator
            accessible
            accessibilityLabel="Opening project"
            color={colors.secondaryText}
            style={controlStyles.fill}
          />
        ) : (
          <StatusMessage
            icon="alert-triangle"
            {...MESSAGES[status]}
            actions={[{ label: 'Go to library', variant: 'main', onPress: onBack }]}
          />
        )}
      </SafeAreaView>
    </Screen>
  );
}
