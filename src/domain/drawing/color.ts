export interface Hsv {
  /** Degrees, 0 to 360. */
  hue: number;
  /** 0 to 1, like `value`. */
  saturation: number;
  value: number;
}

/** Returns red, green and blue of a #RRGGBB colour, each 0 to 1. */
function getChannels(hex: string): number[] {
  return [1, 3, 5].map(offset => parseInt(hex.slice(offset, offset + 2), 16) / 255);
}

/** Accepts three or six digits, with or without "#". Returns upper-case #RRGGBB, or null. */
export function parseHexColor(text: string): string | null {
  const digits = /^#?([0-9A-F]{3}|[0-9A-F]{6})$/.exec(text.trim().toUpperCase())?.[1];
  if (digits === undefined) return null;
  return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
}

export function convertHsvToHex({ hue, saturation, value }: Hsv): string {
  const digits = [5, 3, 1].map(phase => {
    const sector = (phase + hue / 60) % 6;
    const channel = value * (1 - saturation * Math.max(0, Math.min(sector, 4 - sector, 1)));
    return Math.round(channel * 255)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${digits.join('').toUpperCase()}`;
}

export function convertHexToHsv(hex: string): Hsv {
  const [red, green, blue] = getChannels(hex);
  const value = Math.max(red, green, blue);
  const chroma = value - Math.min(red, green, blue);
  if (chroma === 0) return { hue: 0, saturation: 0, value };

  let sector = 4 + (red - green) / chroma;
  if (value === red) sector = (6 + (green - blue) / chroma) % 6;
  else if (value === green) sector = 2 + (blue - red) / chroma;
  return { hue: sector * 60, saturation: chroma / value, value };
}

/** True for a colour that is hard to see on the Editor's dark surfaces. */
export function isDarkColor(hex: string): boolean {
  const [red, green, blue] = getChannels(hex);
  return 0.299 * red + 0.587 * green + 0.114 * blue < 0.25;
}
