import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { usePresence } from '@/hooks/usePresence';
import { DialogCard } from './DialogCard';
import { Overlay } from './Overlay';
import { TextField, type TextFieldProps } from './TextField';

interface PromptDialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  field: TextFieldProps;
  initialText: string;
  submitLabel: string;
  /** Receives the trimmed text. Returns a message to show beside the field, or null to close. */
  onSubmit(text: string): string | null;
  onClose(): void;
}

function PromptForm({
  title,
  message,
  field,
  initialText,
  submitLabel,
  onSubmit,
  onClose,
  progress,
}: PromptDialogProps & { progress: SharedValue<number> }) {
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function closeForm() {
    Keyboard.dismiss();
    onClose();
  }

  function submitText() {
    const submitError = onSubmit(text.trim());
    setErrorMessage(submitError);
    if (submitError === null) closeForm();
  }

  return (
    <DialogCard
      title={title}
      message={message}
      progress={progress}
      actions={[
        { label: 'Cancel', onPress: closeForm },
        { label: submitLabel, variant: 'main', onPress: submitText },
      ]}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        {...field}
        value={text}
        errorMessage={errorMessage}
        onChangeText={newText => {
          setText(newText);
          setErrorMessage(null);
        }}
        onSubmitEditing={submitText}
      />
    </DialogCard>
  );
}

/** Asks for one line of text. A tap outside does not close it, so typed text is not lost. */
export function PromptDialog(props: PromptDialogProps) {
  const { isMounted, progress } = usePresence(props.isOpen);
  if (!isMounted) return null;
  return (
    <Overlay isOpen={props.isOpen} progress={progress} onBack={props.onClose}>
      <PromptForm {...props} progress={progress} />
    </Overlay>
  );
}
