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
