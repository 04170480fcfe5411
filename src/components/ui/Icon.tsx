import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useColors } from '../theme/ThemeContext';
import type { ColorName } from '../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
