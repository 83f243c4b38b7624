import { clamp } from '@/domain/geometry';
import type { AudioInput, AudioInputKind, AudioRoute, AudioSourcePreference } from './audioInput';

export const AUDIO_INPUT_LABELS: Record<AudioInputKind, string> = {
  builtin: 'Built-in',
  wired: 'Wired',
  bluetooth: 'Bluetooth',
};

export function findRoutedInput({ inputs, routedInputId }: AudioRoute): AudioInput | null {
  return inputs.find(input => input.id === routedInputId) ?? null;
}

/**
 * Returns the connected input of the preferred kind, or null to let the system choose.
 * `selectedInputId` decides between several of that kind.
 */
export function findPreferredInput(
  inputs: AudioInput[],
  preference: AudioSourcePreference,
  selectedInputId: string | null,
): AudioInput | null {
  const candidates = inputs.filter(input => input.kind === preference);
  return candidates.find(input => input.id === selectedInputId) ?? candidates[0] ?? null;
}

/** Returns the toast for a change of the routed input during a recording. */
export function describeInputChange(
  previousInput: AudioInput,
  routedInput: AudioInput,
  inputs: AudioInput[],
): string {
  const label = AUDIO_INPUT_LABELS[routedInput.kind];
  const change = `Now using the ${routedInput.kind === 'bluetooth' ? label : label.toLowerCase()} microphone.`;
  if (inputs.some(input => input.id === previousInput.id)) return change;
  return `${previousInput.kind === 'bluetooth' ? 'Bluetooth' : 'Microphone'} disconnected. ${change}`;
}

/** A quiet room reads as 0, and loud speech as 1. */
const METER_RANGE_DB = { min: -55, max: -12 };

/** Maps a linear RMS to the lit fraction of the level meter, 0 to 1. */
export function getMeterLevel(rms: number): number {
  const decibels = 20 * Math.log10(rms);
  const level = (decibels - METER_RANGE_DB.min) / (METER_RANGE_DB.max - METER_RANGE_DB.min);
  return clamp(level, 0, 1);
}
