import { z } from 'zod';
import { PRESET_COLORS, TOOLS } from './drawing/tools';
import { AUDIO_SOURCE_PREFERENCES } from './recording/audioInput';

/** A missing or invalid field takes its default without affecting the other fields. */
export const settingsSchema = z.object({
  cleanFeed: z.boolean().catch(true),
  defaultTool: z.enum(TOOLS).catch('fountain'),
  defaultColor: z
    .string()
    .regex(/^#[0-9A-F]{6}$/i)
    .catch(PRESET_COLORS[0].hex),
  stylusOnly: z.boolean().catch(false),
  quality: z.enum(['720', '1080', 'native']).catch('1080'),
  audioSource: z.enum(AUDIO_SOURCE_PREFERENCES).catch('automatic'),
  pipEnabled: z.boolean().catch(false),
  pipCorner: z.enum(['tl', 'tr', 'bl', 'br']).catch('br'),
  pipSize: z.enum(['s', 'm', 'l']).catch('m'),
  pipCamera: z.enum(['front', 'rear']).catch('front'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type RecordingQuality = Settings['quality'];
export type CameraPosition = Settings['pipCamera'];
