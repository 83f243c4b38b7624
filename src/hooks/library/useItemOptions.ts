import { useState, type Dispatch, type SetStateAction } from 'react';
import { Keyboard } from 'react-native';

export type OptionsPanel = 'menu' | 'rename' | 'delete' | null;

export interface OptionsPanelProps<Item> {
  item: Item;
  panel: OptionsPanel;
  setPanel: Dispatch<SetStateAction<OptionsPanel>>;
}

/**
 * Returns the props of an item's menu and dialogs, null until the first is shown, and the function
 * that shows the menu. The item stays set while a panel animates out.
 */
export function useItemOptions<Item>(): [OptionsPanelProps<Item> | null, (item: Item) => void] {
  const [item, setItem] = useState<Item | null>(null);
  const [panel, setPanel] = useState<OptionsPanel>(null);

  function showMenu(selectedItem: Item) {
    Keyboard.dismiss();
    setItem(selectedItem);
    setPanel('menu');
  }

  return [item && { item, panel, setPanel }, showMenu];
}
