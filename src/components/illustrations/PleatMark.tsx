import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { radii } from '../../styles/layout';

interface Props {
  size?: number;
}

/** The app icon, for use beside the product's name. */
export function PleatMark({ size = 32 }: Props): ReactElement {
  return (
    <Image
      aria-hidden
      source={require('../../../assets/mark.png')}
      style={{ width: size, height: size, borderRadius: radii.sm }}
    />
  );
}
