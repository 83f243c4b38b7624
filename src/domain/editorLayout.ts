import { fitRect, type Rect, type Size } from './geometry';
import type { ProjectMode } from './project';

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/**
 * `narrow` and `wide` have a bar above and a bar below the picture. `rails` has a column on each
 * side and one row below. `panels` adds a tool rail and the layer list to `wide`.
 */
export type Arrangement = 'narrow' | 'wide' | 'rails' | 'panels';

export interface EditorLayoutInput {
  windowSize: Size;
  insets: Insets;
  isTablet: boolean;
  mode: ProjectMode;
  mediaSize: Size;
  isLayerPanelOpen: boolean;
}

/** Rectangles in window points. None of them overlaps `viewport`. */
export interface EditorLayout {
  arrangement: Arrangement;
  viewport: Rect;
  bands: Record<keyof Insets, Rect>;
  /** The toast and the angle readout. */
  notice: Rect;
  inlineOptions: Rect;
  stopHandle: Rect;
  cleanFeedHint: Rect;
}

export const HEADER_HEIGHT = 56;
/** A 56-point control with a margin above and below. */
export const ROW_HEIGHT = 64;
export const READOUT_HEIGHT = 48;
export const FILMSTRIP_HEIGHT = { compact: 36, regular: 48 };
export const PANEL_TOOL_RAIL_WIDTH = 80;

/** The layer marks and the jog ruler. */
const BELOW_FILMSTRIP_HEIGHT = 54;
const RAIL_WIDTH = 108;
const LAYER_PANEL_WIDTH = 284;
const PANEL_MARGIN = 16;
const WIDE_MIN_WIDTH = { withTimeline: 700, withoutTimeline: 600 };

function chooseArrangement(
  { windowSize, isTablet, mode }: EditorLayoutInput,
  width: number,
): Arrangement {
  const canHaveSideBands = windowSize.width > windowSize.height && mode !== 'live';
  if (canHaveSideBands && !isTablet) return 'rails';
  const wideMinWidth = WIDE_MIN_WIDTH[mode === 'video' ? 'withTimeline' : 'withoutTimeline'];
  if (width < wideMinWidth) return 'narrow';
  return canHaveSideBands ? 'panels' : 'wide';
}

function getBandSizes(
  arrangement: Arrangement,
  { mode, isLayerPanelOpen }: EditorLayoutInput,
): Insets {
  const hasTimeline = mode === 'video';
  const regularTimelineHeight = FILMSTRIP_HEIGHT.regular + BELOW_FILMSTRIP_HEIGHT + PANEL_MARGIN;
  const bars = { top: HEADER_HEIGHT, left: 0, right: 0 };
  switch (arrangement) {
    case 'narrow': {
      const timelineHeight = READOUT_HEIGHT + FILMSTRIP_HEIGHT.compact + BELOW_FILMSTRIP_HEIGHT;
      return { ...bars, bottom: 2 * ROW_HEIGHT + (hasTimeline ? timelineHeight : 0) };
    }
    case 'wide':
      return {
        ...bars,
        bottom: ROW_HEIGHT + (hasTimeline ? regularTimelineHeight + ROW_HEIGHT : 0),
      };
    case 'rails':
      return {
        top: 0,
        left: RAIL_WIDTH,
        right: RAIL_WIDTH,
        bottom: hasTimeline ? ROW_HEIGHT : HEADER_HEIGHT,
      };
    case 'panels':
      return {
        top: HEADER_HEIGHT,
        left: PANEL_TOOL_RAIL_WIDTH,
        right: hasTimeline && isLayerPanelOpen ? LAYER_PANEL_WIDTH : PANEL_MARGIN,
        bottom: ROW_HEIGHT + (hasTimeline ? regularTimelineHeight : 0),
      };
  }
}

function insetRect({ x, y, width, height }: Rect, { top, right, bottom, left }: Insets): Rect {
  return {
    x: x + left,
    y: y + top,
    width: Math.max(1, width - left - right),
    height: Math.max(1, height - top - bottom),
  };
}

/** Whole points keep the pixels around the viewport out of a recording. */
function roundInward({ x, y, width, height }: Rect): Rect {
  const left = Math.ceil(x);
  const top = Math.ceil(y);
  return {
    x: left,
    y: top,
    width: Math.max(1, Math.floor(x + width) - left),
    height: Math.max(1, Math.floor(y + height) - top),
  };
}

export function computeEditorLayout(input: EditorLayoutInput): EditorLayout {
  const safeArea = insetRect({ x: 0, y: 0, ...input.windowSize }, input.insets);
  const arrangement = chooseArrangement(input, safeArea.width);
  const bandSizes = getBandSizes(arrangement, input);
  const stage = insetRect(safeArea, bandSizes);
  const viewport = roundInward(input.mode === 'live' ? stage : fitRect(input.mediaSize, stage));

  const bands = {
    top: { ...safeArea, height: bandSizes.top },
    bottom: { ...safeArea, y: stage.y + stage.height, height: bandSizes.bottom },
    left: { ...stage, x: safeArea.x, width: bandSizes.left },
    right: { ...stage, x: stage.x + stage.width, width: bandSizes.right },
  };

  if (arrangement === 'rails') {
    const { bottom, right } = bands;
    return {
      arrangement,
      viewport,
      bands,
      notice: bottom,
      inlineOptions: bottom,
      stopHandle: right,
      cleanFeedHint: bottom,
    };
  }

  const lastRow = { ...safeArea, y: safeArea.y + safeArea.height - ROW_HEIGHT, height: ROW_HEIGHT };
  const hasSecondRow = bandSizes.bottom >= 2 * ROW_HEIGHT;
  return {
    arrangement,
    viewport,
    bands,
    notice: { ...bands.top, y: viewport.y - HEADER_HEIGHT },
    inlineOptions: arrangement === 'narrow' ? lastRow : bands.top,
    stopHandle: lastRow,
    cleanFeedHint: hasSecondRow ? { ...lastRow, y: lastRow.y - ROW_HEIGHT } : bands.top,
  };
}
