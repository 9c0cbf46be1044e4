import type { ReactElement } from 'react';

import type { ModelChoice } from '../../domain/modelPreview';
import type { SheetController } from '../../hooks/useSheet';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { FigureGrid } from './FigureGrid';
import { TonePicker } from './TonePicker';

interface Props {
  controller: SheetController;
  choice: ModelChoice;
  onChange: (choice: ModelChoice) => void;
  /** When given, the sheet's button makes a new preview instead of only closing it. */
  onGenerateAgain?: () => void;
}

export function ModelSheet({ controller, choice, onChange, onGenerateAgain }: Props): ReactElement {
  const footer = onGenerateAgain ? (
    <Button
      label="Generate again"
      icon="creation"
      onPress={() => controller.closeThen(onGenerateAgain)}
    />
  ) : (
    <Button label="Done" onPress={controller.close} />
  );

  return (
    <Sheet controller={controller} title="Choose a model" footer={footer}>
      <TonePicker choice={choice} onChange={onChange} />
      <FigureGrid choice={choice} onChange={onChange} />
    </Sheet>
  );
}
