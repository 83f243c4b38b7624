import { expect, type CDPSession, type Page } from '@playwright/test';
import { getFixturePath, getViewport, openApp, openInEditor } from './app';
import { getProjectCards } from './library';
import { captureViewport, getPixel, isSimilarColor, type Bitmap, type Rgb } from './pixels';

/** Fractions of the media viewport. */
export type Position = [x: number, y: number];

export interface StylusOptions {
  pressure?: number;
  tiltDegrees?: number;
}

export const YELLOW: Rgb = [255, 214, 10];

export function createLinePath([x0, y0]: Position, [x1, y1]: Position, stepCount = 6): Position[] {
  return Array.from({ length: stepCount + 1 }, (_, index) => [
    x0 + ((x1 - x0) * index) / stepCount,
    y0 + ((y1 - y0) * index) / stepCount,
  ]);
}

/** Sends stylus and finger input to the media viewport, as a touch screen would. */
export class Pointers {
  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  static async attach(page: Page): Promise<Pointers> {
    return new Pointers(page, await page.context().newCDPSession(page));
  }

  /** Touches down at the first position, moves through the others, and stays down. */
  async pressStylus(path: Position[], options?: StylusOptions): Promise<void> {
    await this.sendStylus('mousePressed', path.slice(0, 1), options);
    await this.moveStylus(path.slice(1), options);
  }

  async moveStylus(path: Position[], options?: StylusOptions): Promise<void> {
    await this.sendStylus('mouseMoved', path, options);
  }

  async liftStylus(position: Position): Promise<void> {
    await this.sendStylus('mouseReleased', [position], { pressure: 0 });
  }

  async drawWithStylus(path: Position[], options?: StylusOptions): Promise<void> {
    await this.pressStylus(path, options);
    await this.liftStylus(path[path.length - 1]);
  }

  /** Lists every finger that is down. A finger's index is its identity. */
  async pressFingers(...positions: Position[]): Promise<void> {
    await this.sendTouches('touchStart', positions);
  }

  async moveFingers(...positions: Position[]): Promise<void> {
    await this.sendTouches('touchMove', positions);
  }

  async liftFingers(): Promise<void> {
    await this.sendTouches('touchEnd', []);
  }

  async dragFinger(path: Position[]): Promise<void> {
    await this.pressFingers(path[0]);
    for (const position of path.slice(1)) await this.moveFingers(position);
    await this.liftFingers();
  }

  /** Spreads two fingers horizontally about `center`. */
  async pinch([x, y]: Position, factor: number): Promise<void> {
    const reach = 0.04;
    await this.pressFingers([x - reach, y], [x + reach, y]);
    await this.moveFingers([x - reach * factor, y], [x + reach * factor, y]);
    await this.liftFingers();
  }

  private async convertPositions(positions: Position[]) {
    const box = (await getViewport(this.page).boundingBox())!;
    return positions.map(([x, y]) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
  }

  private async sendStylus(
    type: 'mousePressed' | 'mouseMoved' | 'mouseReleased',
    path: Position[],
    { pressure = 1, tiltDegrees = 0 }: StylusOptions = {},
  ): Promise<void> {
    for (const point of await this.convertPositions(path)) {
      await this.session.send('Input.dispatchMouseEvent', {
        ...point,
        type,
        pointerType: 'pen',
        button: 'left',
        buttons: type === 'mouseReleased' ? 0 : 1,
        clickCount: 1,
        force: pressure,
        tiltX: tiltDegrees,
      });
    }
  }

  private async sendTouches(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    positions: Position[],
  ): Promise<void> {
    const points = await this.convertPositions(positions);
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}

export function isInk(bitmap: Bitmap, [x, y]: Position, color = YELLOW): boolean {
  return isSimilarColor(getPixel(bitmap, x, y), color);
}

/** Tells for each position whether it shows the default ink, from one screenshot. */
export async function findInk(page: Page, ...positions: Position[]): Promise<boolean[]> {
  const bitmap = await captureViewport(page);
  return positions.map(position => isInk(bitmap, position));
}

/** Counts the pixels of column `x`, between `top` and `bottom`, that satisfy `isStroke`. */
export function measureThickness(
  bitmap: Bitmap,
  x: number,
  [top, bottom]: [number, number],
  isStroke: (color: Rgb) => boolean,
): number {
  let pixelCount = 0;
  for (let row = Math.ceil(top * bitmap.height); row < bottom * bitmap.height - 1; row += 1) {
    if (isStroke(getPixel(bitmap, x, (row + 0.5) / (bitmap.height - 1)))) pixelCount += 1;
  }
  return pixelCount;
}

/** Waits until the default ink shows at each of `present` and at none of `absent`. */
export async function expectInk(
  page: Page,
  present: Position[],
  absent: Position[] = [],
): Promise<void> {
  await expect
    .poll(() => findInk(page, ...present, ...absent))
    .toEqual([...present.map(() => true), ...absent.map(() => false)]);
}

export const createHorizontalPath = (y: number): Position[] =>
  createLinePath([0.2, y], [0.8, y], 3);

/** Opens an image of one dark colour. */
export async function openBoard(page: Page, ...fakes: string[]): Promise<Pointers> {
  await openInEditor(page, getFixturePath('import/board.png'), ...fakes);
  return Pointers.attach(page);
}

/** Restarts the app, and opens its only project. */
export async function reopenProject(page: Page, ...fakes: string[]): Promise<void> {
  await openApp(page, ...fakes);
  await getProjectCards(page).click();
  await getViewport(page).waitFor();
}
