import { createStore, type StoreApi } from 'zustand';
import type { AudioInputs } from '@/device/AudioInputs';
import type { Unsubscribe } from '@/device/Unsubscribe';
import type { AudioInput, AudioRoute } from '@/domain/recording/audioInput';
import {
  describeInputChange,
  findPreferredInput,
  findRoutedInput,
} from '@/domain/recording/audioRoute';
import type { SettingsState } from './settingsStore';

export interface AudioState {
  inputs: AudioInput[];
  /** The input that delivers samples now; null while the microphone is closed. */
  routedInput: AudioInput | null;
  /** Null when the system chooses, also because no input of the preferred kind is connected. */
  preferredInputId: string | null;
  /** Null selects Automatic. The input's kind is remembered as the audio source setting. */
  selectInput(input: AudioInput | null): void;
  /** Follows the route and applies the audio source setting until unsubscribed. */
  observeRoute(): Unsubscribe;
}

export function createAudioStore(
  audioInputs: AudioInputs,
  settingsStore: StoreApi<SettingsState>,
  onInputChange: (message: string) => void,
): StoreApi<AudioState> {
  let selectedInputId: string | null = null;
  /** Unlike `routedInput`, it survives the moment without a route between two inputs. */
  let lastRoutedInput: AudioInput | null = null;

  return createStore<AudioState>((set, get) => {
    function applyPreference(): void {
      const { audioSource } = settingsStore.getState().settings;
      const preferredInputId =
        findPreferredInput(get().inputs, audioSource, selectedInputId)?.id ?? null;
      if (preferredInputId === get().preferredInputId) return;
      set({ preferredInputId });
      audioInputs.setPreferredInput(preferredInputId);
    }

    function handleRoute(route: AudioRoute): void {
      const routedInput = findRoutedInput(route);
      if (routedInput && lastRoutedInput && routedInput.id !== lastRoutedInput.id) {
        onInputChange(describeInputChange(lastRoutedInput, routedInput, route.inputs));
      }
      lastRoutedInput = routedInput ?? lastRoutedInput;
      set({ inputs: route.inputs, routedInput });
      applyPreference();
    }

    return {
      inputs: [],
      routedInput: null,
      preferredInputId: null,
      selectInput(input) {
        selectedInputId = input?.id ?? null;
        settingsStore.getState().updateSettings({ audioSource: input?.kind ?? 'automatic' });
        applyPreference();
      },
      observeRoute() {
        // The device still holds the preference of the previous Editor.
        audioInputs.setPreferredInput(get().preferredInputId);
        void audioInputs.getRoute().then(handleRoute);
        return audioInputs.addRouteListener(handleRoute);
      },
    };
  });
}
