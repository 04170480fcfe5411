import type { ReactNode } from 'react';

import { getNumber } from '../../../services/zigbee2mqtt/jsonPayload';
import { getSliderRange } from '../../../services/zigbee2mqtt/numericRange';
import type { NumericControl } from '../../../types/zigbee2mqtt';
import { formatNumericValue } from '../formatValue';
import type { InputProps } from './inputProps';
import { ValueSlider } from './ValueSlider';

/** Mireds rise from cool to warm. These depict light, so they do not follow the theme. */
const COLOR_TEMPERATURE_GRADIENT = ['#A8CCFF', '#F4EBDD', '#FFA94D'];

/** Renders nothing for a control whose range does not suit a slider. */
export function NumericSlider({ control, label, binding }: InputProps<NumericControl>): ReactNode {
  const range = getSliderRange(control);
  if (!range) return null;
  return (
    <ValueSlider
      label={label}
      range={range}
      value={getNumber(binding.value)}
      formatValue={(value) => formatNumericValue(control, value)}
      gradient={control.unit === 'mired' ? COLOR_TEMPERATURE_GRADIENT : undefined}
      isDisabled={binding.isDisabled}
      onChange={binding.onChange}
    />
  );
}
