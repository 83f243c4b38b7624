import { useState } from 'react';
import { MAX_CUSTOM_COLOR_COUNT, PRESET_COLORS } from '@/domain/drawing/tools';
import {
  deleteCustomColor,
  insertCustomColor,
  listCustomColors,
} from '@/storage/customColorRepository';
import { useServiceContext, useShowToast } from '@/hooks/appContexts';

/** The user's saved colours, as upper-case #RRGGBB, the oldest first. */
export function useCustomColors() {
  const { database } = useServiceContext();
  const showToast = useShowToast();
  const [customColors, setCustomColors] = useState(() => listCustomColors(database));
  const isFull = customColors.length >= MAX_CUSTOM_COLOR_COUNT;

  function saveChange(write: () => void): void {
    try {
      write();
      setCustomColors(listCustomColors(database));
    } catch {
      showToast("Your colours couldn't be saved. Free some space and try again.", 'error');
    }
  }

  return {
    customColors,
    isFull,
    /** Does nothing for a colour that the palette already offers. */
    addColor(hex: string) {
      const isOffered =
        customColors.includes(hex) || PRESET_COLORS.some(color => color.hex === hex);
      if (!isOffered && !isFull) saveChange(() => insertCustomColor(database, hex));
    },
    removeColor: (hex: string) => saveChange(() => deleteCustomColor(database, hex)),
  };
}
