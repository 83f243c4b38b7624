export const AUDIO_INPUT_KINDS = ['builtin', 'wired', 'bluetooth'] as const;
export type AudioInputKind = (typeof AUDIO_INPUT_KINDS)[number];

export const AUDIO_SOURCE_PREFERENCES = ['automatic', ...AUDIO_INPUT_KINDS] as const;
export type AudioSourcePreference = (typeof AUDIO_SOURCE_PREFERENCES)[number];

/** A connected microphone. */
export interface AudioInput {
  id: string;
  name: string;
  kind: AudioInputKind;
}

export interface AudioRoute {
  inputs: AudioInput[];
  /** The input that delivers samples now; null while the microphone is closed. */
  routedInputId: string | null;
}
