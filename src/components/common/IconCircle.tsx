import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import type { ColorToken } from '../../styles/colors';
import { radii } from '../../styles/layout';
import { Icon, type IconName } from './Icon';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
  fill?: ColorToken;
}

const ICON_SIZE_RATIO = 0.55;

export function IconCircle({ name, size = 40, color, fill = 'accentSoft' }: Props): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }]}>
      <Icon name={name} size={Math.round(size * ICON_SIZE_RATIO)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
