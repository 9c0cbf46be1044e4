import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SheetController } from '../../hooks/useSheet';
import { OptionRow, type Option } from './OptionRow';
import { Sheet } from './Sheet';

interface Props {
  controller: SheetController;
  title: string;
  options: Option[];
}

/** A menu. The chosen option's `onPress` runs after the sheet has closed. */
export function OptionSheet({ controller, title, options }: Props): ReactElement {
  return (
    <Sheet controller={controller} title={title}>
      <View>
        {options.map((option, index) => (
          <OptionRow key={index} {...option} onPress={() => controller.closeThen(option.onPress)} />
        ))}
      </View>
    </Sheet>
  );
}
