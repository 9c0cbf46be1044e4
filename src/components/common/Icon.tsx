import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { useTheme } from '../../contexts/ThemeContext';
import type { ColorToken } from '../../styles/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Hidden from screen readers: the control or text beside it carries the label. */
export function Icon({ name, size = 24, color = 'foreground' }: Props): ReactElement {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
