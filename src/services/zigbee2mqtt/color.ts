import type { ColorControl, JsonObject, JsonValue } from '../../types/zigbee2mqtt';
import { getNumber, getObject } from './jsonPayload';

/** `hue` is 0 to 360 and `saturation` is 0 to 100, as in Zigbee2MQTT. */
export interface HueSaturation {
  hue: number;
  saturation: number;
}

type Vector = number[];

// Linear sRGB and CIE 1931 XYZ (IEC 61966-2-1).
const RGB_TO_XYZ = [
  [0.4124, 0.3576, 0.1805],
  [0.2126, 0.7152, 0.0722],
  [0.0193, 0.1192, 0.9505],
];
const XYZ_TO_RGB = [
  [3.2406, -1.5372, -0.4986],
  [-0.9689, 1.8758, 0.0415],
  [0.0557, -0.204, 1.057],
];

function multiplyMatrix(matrix: Vector[], vector: Vector): Vector {
  return matrix.map((row) => row[0] * vector[0] + row[1] * vector[1] + row[2] * vector[2]);
}

function decodeGamma(channel: number): number {
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

function encodeGamma(channel: number): number {
  return channel <= 0.0031308 ? channel * 12.92 : 1.055 * channel ** (1 / 2.4) - 0.055;
}

/** Returns sRGB channels from 0 to 1, at full brightness. */
function convertToRgb({ hue, saturation }: HueSaturation): Vector {
  return [5, 3, 1].map((channelOffset) => {
    const sector = (channelOffset + hue / 60) % 6;
    return 1 - (saturation / 100) * Math.max(0, Math.min(sector, 4 - sector, 1));
  });
}

function convertToXy(color: HueSaturation): JsonObject {
  const [x, y, z] = multiplyMatrix(RGB_TO_XYZ, convertToRgb(color).map(decodeGamma));
  return { x: Number((x / (x + y + z)).toFixed(4)), y: Number((y / (x + y + z)).toFixed(4)) };
}

/** A point outside the sRGB gamut is clipped. */
function convertFromXy(x: number, y: number): HueSaturation {
  const linearRgb = multiplyMatrix(XYZ_TO_RGB, [x, y, 1 - x - y]).map((channel) => Math.max(channel, 0));
  const [red, green, blue] = linearRgb.map((channel) => encodeGamma(channel / Math.max(...linearRgb)));
  const chroma = Math.max(red, green, blue) - Math.min(red, green, blue);
  if (!(chroma > 0)) return { hue: 0, saturation: 0 };
  let sector = 4 + (red - green) / chroma;
  if (red >= green && red >= blue) sector = 6 + (green - blue) / chroma;
  else if (green >= blue) sector = 2 + (blue - red) / chroma;
  return { hue: Math.round(sector * 60) % 360, saturation: Math.round(chroma * 100) };
}

export function formatCssColor(color: HueSaturation): string {
  return `rgb(${convertToRgb(color)
    .map((channel) => Math.round(channel * 255))
    .join(', ')})`;
}

/** Reads a reported `color`. It may hold both color spaces, and the control's own is then the current one. */
export function parseColor(
  { colorSpace }: ColorControl,
  value: JsonValue | undefined,
): HueSaturation | undefined {
  const color = getObject(value);
  const [hue, saturation, x, y] = [color.hue, color.saturation, color.x, color.y].map(getNumber);
  const hsColor = hue !== undefined && saturation !== undefined ? { hue, saturation } : undefined;
  const xyColor = x !== undefined && y !== undefined ? convertFromXy(x, y) : undefined;
  return colorSpace === 'hs' ? (hsColor ?? xyColor) : (xyColor ?? hsColor);
}

/** Returns the value of a `set` command in the light's own color space. */
export function createColorValue({ colorSpace }: ColorControl, color: HueSaturation): JsonObject {
  return colorSpace === 'hs' ? { hue: color.hue, saturation: color.saturation } : convertToXy(color);
}

/** Converts mireds, the unit of `color_temp`, to kelvins, rounded as on a bulb's box. */
export function convertMiredToKelvin(mired: number): number {
  return Math.round(1_000_000 / Math.max(mired, 1) / 50) * 50;
}
