import { createStore, type StoreApi } from 'zustand';
import { DEFAULT_WIDTHS_PT, type Tool } from '@/domain/drawing/tools';
import type { Settings } from '@/domain/settings';

export interface ToolState {
  tool: Tool;
  /** #RRGGBB, upper case. */
  colorHex: string;
  /** In points on the screen at the current zoom. Each tool keeps its own. */
  widthsPt: Record<Tool, number>;
  /** Degrees from the horizontal while a straightened line is held, otherwise null. */
  lineAngle: number | null;
  /** Follows the picture when a pinch ends. Setting it to 1 zooms out. */
  zoomScale: number;
  setTool(tool: Tool): void;
  setColor(colorHex: string): void;
  setWidth(widthPt: number): void;
  setLineAngle(lineAngle: number | null): void;
  setZoomScale(zoomScale: number): void;
}

export function createToolStore({ defaultTool, defaultColor }: Settings): StoreApi<ToolState> {
  return createStore<ToolState>(set => ({
    tool: defaultTool,
    colorHex: defaultColor.toUpperCase(),
    widthsPt: DEFAULT_WIDTHS_PT,
    lineAngle: null,
    zoomScale: 1,
    setTool: tool => set({ tool }),
    setColor: colorHex => set({ colorHex }),
    setWidth: widthPt =>
      set(({ tool, widthsPt }) => ({ widthsPt: { ...widthsPt, [tool]: widthPt } })),
    setLineAngle: lineAngle => set({ lineAngle }),
    setZoomScale: zoomScale => set({ zoomScale }),
  }));
}
