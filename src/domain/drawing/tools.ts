export const TOOLS = ['fountain', 'marker', 'pencil', 'eraser'] as const;
export type Tool = (typeof TOOLS)[number];

export const TOOL_LABELS: Record<Tool, string> = {
  fountain: 'Fountain pen',
  marker: 'Marker',
  pencil: 'Pencil',
  eraser: 'Eraser',
};

export const PRESET_COLORS = [
  { hex: '#FFD60A', label: 'Yellow' },
  { hex: '#FF9F0A', label: 'Orange' },
  { hex: '#FF453A', label: 'Red' },
  { hex: '#FF5FD2', label: 'Pink' },
  { hex: '#32D7FF', label: 'Blue' },
  { hex: '#30D158', label: 'Green' },
  { hex: '#FFFFFF', label: 'White' },
  { hex: '#111113', label: 'Black' },
] as const;

/** The tools that leave a stroke. */
export type InkTool = Exclude<Tool, 'eraser'>;

export const MIN_WIDTH_PT = 1;
export const MAX_WIDTH_PT = 40;
export const DEFAULT_WIDTHS_PT: Record<Tool, number> = {
  fountain: 8,
  marker: 14,
  pencil: 6,
  eraser: 16,
};

export const MAX_CUSTOM_COLOR_COUNT = 12;
