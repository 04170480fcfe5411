import type { ReactNode } from 'react';
import { Image } from 'react-native';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Image
      source={require('../../../assets/splash-icon.png')}
      style={{ width: size, height: size }}
      aria-hidden
      alt=""
    />
  );
}
