import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii } from '../../styles/layout';

interface Props {
  hex: string;
  size?: number;
}

export function ColorSwatch({ hex, size = 16 }: Props): ReactElement {
  const styles = useStyles();
  return <View style={[styles.swatch, { width: size, height: size, backgroundColor: hex }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  // The outline keeps a swatch visible on a fill of the same color.
  swatch: { borderRadius: radii.full, borderWidth: 0.5, borderColor: colors.foregroundMuted },
}));
