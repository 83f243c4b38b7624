import type { MediaKind } from '@/domain/project';
import type { Stroke, StrokeStyle } from '@/domain/drawing/stroke';
import basketballCourtUrl from './basketball-court.png?url';
import raceTrackUrl from './race-track.png?url';
import { createArrow, createCurve, createEllipse } from './sampleShapes';
import throughBallUrl from './through-ball.mp4?url';

export interface SampleProject {
  title: string;
  kind: MediaKind;
  url: string;
  ageDays: number;
  /** The project opens on its first layer. */
  layers: { frameIndex: number; strokes: Stroke[] }[];
}

const YELLOW_PEN: StrokeStyle = { tool: 'fountain', color: '#FFD60AFF', width: 0.01 };
const WHITE_PEN: StrokeStyle = { tool: 'fountain', color: '#FFFFFFFF', width: 0.007 };
const RED_PEN: StrokeStyle = { tool: 'fountain', color: '#FF453AFF', width: 0.011 };
const BLUE_MARKER: StrokeStyle = { tool: 'marker', color: '#32D7FFFF', width: 0.022 };

export const SAMPLE_PROJECTS: SampleProject[] = [
  {
    title: 'Through ball',
    kind: 'video',
    url: throughBallUrl,
    ageDays: 0,
    layers: [
      {
        frameIndex: 31,
        strokes: [
          createCurve(BLUE_MARKER, [0.585, 0.28], [0.625, 0.84]),
          createEllipse(YELLOW_PEN, [0.49, 0.52], [0.034, 0.024]),
          createCurve(WHITE_PEN, [0.53, 0.5], [0.6, 0.55], [0.67, 0.49]),
          ...createArrow(YELLOW_PEN, [0.37, 0.75], [0.56, 0.7], [0.7, 0.53]),
        ],
      },
      {
        frameIndex: 98,
        strokes: [
          createEllipse(YELLOW_PEN, [0.44, 0.62], [0.04, 0.08]),
          ...createArrow(WHITE_PEN, [0.545, 0.49], [0.61, 0.54], [0.69, 0.5]),
        ],
      },
      {
        frameIndex: 187,
        strokes: createArrow(RED_PEN, [0.6, 0.53], [0.7, 0.62], [0.8, 0.58]),
      },
    ],
  },
  {
    title: 'Baseline out of bounds',
    kind: 'image',
    url: basketballCourtUrl,
    ageDays: 1,
    layers: [
      {
        frameIndex: 0,
        strokes: [
          createEllipse(WHITE_PEN, [0.64, 0.3], [0.027, 0.048]),
          createEllipse(WHITE_PEN, [0.69, 0.73], [0.027, 0.048]),
          ...createArrow(RED_PEN, [0.675, 0.3], [0.8, 0.28], [0.88, 0.47]),
        ],
      },
    ],
  },
  {
    title: 'Turn 4 racing line',
    kind: 'image',
    url: raceTrackUrl,
    ageDays: 3,
    layers: [
      {
        frameIndex: 0,
        strokes: [
          createCurve(YELLOW_PEN, [0.02, 0.9], [0.5, 0.95], [0.79, 0.8], [0.785, 0.55]),
          ...createArrow(YELLOW_PEN, [0.785, 0.55], [0.78, 0.3], [0.5, 0.13], [0.24, 0.14]),
        ],
      },
    ],
  },
];
