import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  createColorValue,
  formatCssColor,
  type HueSaturation,
  parseColor,
} from '../../../services/zigbee2mqtt/color';
import type { ColorControl } from '../../../types/zigbee2mqtt';
import { createThemedStyles } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { Touchable } from '../../ui/Touchable';
import type { InputProps } from './inputProps';
import { ValueSlider } from './ValueSlider';

const HUE_RANGE = { min: 0, max: 359, step: 1 };
const SATURATION_RANGE = { min: 0, max: 100, step: 1 };
const HUE_GRADIENT = [0, 60, 120, 180, 240, 300, 360].map((hue) => formatCssColor({ hue, saturation: 85 }));
const SWATCH_HUES = { Red: 0, Orange: 30, Green: 120, Blue: 220, Purple: 280 };
const SWATCH_SATURATION = 90;
const SWATCH_SIZE = 30;

export function ColorSwatch({ color }: { color: HueSaturation }): ReactNode {
  return <View style={[useStyles().swatch, { backgroundColor: formatCssColor(color) }]} />;
}

export function ColorInput({ control, label, binding }: InputProps<ColorControl>): ReactNode {
  const styles = useStyles();
  const color = parseColor(control, binding.value);
  const currentHue = color?.hue ?? 0;
  const sendColor = (newColor: HueSaturation): void => binding.onChange(createColorValue(control, newColor));

  return (
    <>
      <ValueSlider
        label={`${label} hue`}
        range={HUE_RANGE}
        value={color?.hue}
        formatValue={(hue) => `${Math.round(hue)}°`}
        gradient={HUE_GRADIENT}
        isDisabled={binding.isDisabled}
        // A new hue would not show without saturation.
        onChange={(hue) => sendColor({ hue, saturation: color?.saturation || SATURATION_RANGE.max })}
      />
      <ValueSlider
        label={`${label} saturation`}
        range={SATURATION_RANGE}
        value={color?.saturation}
        formatValue={(saturation) => `${Math.round(saturation)}%`}
        gradient={[8, 100].map((saturation) => formatCssColor({ hue: currentHue, saturation }))}
        isDisabled={binding.isDisabled}
        onChange={(saturation) => sendColor({ hue: currentHue, saturation })}
      />
      <View style={styles.swatches}>
        {Object.entries(SWATCH_HUES).map(([name, hue]) => (
          <Touchable
            key={name}
            aria-label={`${label}: ${name}`}
            disabled={binding.isDisabled}
            onPress={() => sendColor({ hue, saturation: SWATCH_SATURATION })}
            style={styles.swatchTarget}
          >
            <ColorSwatch color={{ hue, saturation: SWATCH_SATURATION }} />
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatchTarget: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: SWATCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
