import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '../common/SectionHeader';

interface Props {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: Props): ReactElement {
  return (
    <View>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}
