import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PressTarget } from '@/components/ui/PressTarget';
import { usePlaybackStoreApi } from '@/hooks/playback/playbackContext';
import { sizes } from '@/theme/tokens';
import { FrameReadoutText } from './FrameReadoutText';
import { GoToFrameDialog } from './GoToFrameDialog';

interface FrameReadoutProps {
  /** Puts the frame number below a smaller timecode. */
  isStacked?: boolean;
  /** A tap then asks for a frame or a time. */
  isEditable?: boolean;
}

export function FrameReadout({ isStacked = false, isEditable = false }: FrameReadoutProps) {
  const store = usePlaybackStoreApi();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const style = [styles.readout, isStacked && styles.stacked];
  const text = <FrameReadoutText isStacked={isStacked} />;

  function openDialog() {
    store.getState().pause();
    setIsDialogOpen(true);
  }

  if (!isEditable) return <View style={style}>{text}</View>;
  return (
    <>
      <PressTarget accessibilityHint="Goes to a frame or a time" onPress={openDialog} style={style}>
        {text}
      </PressTarget>
      <GoToFrameDialog isOpen={isDialogOpen} onClose={() => setIsDialogOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  readout: { flexShrink: 1, height: sizes.touchTarget, justifyContent: 'center' },
  // A fixed width, so that a filmstrip beside it does not resize under the finger.
  stacked: { width: 104 },
});
