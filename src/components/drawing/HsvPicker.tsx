import { View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { convertHsvToHex, type Hsv } from '@/domain/drawing/color';
import { useWindowClass } from '@/hooks/useWindowClass';
import { sizes } from '@/theme/tokens';
import { GradientPad } from './GradientPad';

const HUE_STOPS = [0, 60, 120, 180, 240, 300, 360];

const getPureColor = (hue: number): string => convertHsvToHex({ hue, saturation: 1, value: 1 });
const formatPercent = (fraction: number): string => `${Math.round(fraction * 100)}%`;

export function HsvPicker({ hsv, onChange }: { hsv: Hsv; onChange(hsv: Hsv): void }) {
  const isWindowShort = useWindowClass() === 'phoneLandscape';
  return (
    <View>
      <GradientPad
        aria-label="Shade"
        aria-valuetext={`Saturation ${formatPercent(hsv.saturation)}, brightness ${formatPercent(hsv.value)}`}
        height={isWindowShort ? 64 : 168}
        position={{ x: hsv.saturation, y: 1 - hsv.value }}
        thumbColor={convertHsvToHex(hsv)}
        onChange={({ x, y }) => onChange({ ...hsv, saturation: x, value: 1 - y })}
      >
        <Defs>
          <LinearGradient id="saturation">
            <Stop offset={0} stopColor="white" />
            <Stop offset={1} stopColor={getPureColor(hsv.hue)} />
          </LinearGradient>
          <LinearGradient id="brightness" x2={0} y2={1}>
            <Stop offset={0} stopColor="black" stopOpacity={0} />
            <Stop offset={1} stopColor="black" />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#saturation)" />
        <Rect width="100%" height="100%" fill="url(#brightness)" />
      </GradientPad>
      <GradientPad
        aria-label="Hue"
        aria-valuetext={`${Math.round(hsv.hue)} degrees`}
        height={sizes.touchTarget}
        inset={16}
        position={{ x: hsv.hue / 360, y: 0.5 }}
        thumbColor={getPureColor(hsv.hue)}
        onChange={({ x }) => onChange({ ...hsv, hue: x * 360 })}
      >
        <Defs>
          <LinearGradient id="hue">
            {HUE_STOPS.map(hue => (
              <Stop key={hue} offset={hue / 360} stopColor={getPureColor(hue)} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#hue)" />
      </GradientPad>
    </View>
  );
}
