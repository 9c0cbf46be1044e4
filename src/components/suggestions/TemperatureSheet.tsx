import { useState, type ReactElement } from 'react';

import type { SheetController } from '../../hooks/useSheet';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { WeatherAttribution } from '../weather/WeatherAttribution';
import { TemperatureStepper } from './TemperatureStepper';

interface Props {
  controller: SheetController;
  title: string;
  /** Where the stepper starts. */
  initialC?: number;
  onConfirm: (temperatureC: number) => void;
  /** Adds a button that returns to the forecast. */
  onUseForecast?: () => void;
}

const DEFAULT_INITIAL_C = 18;

export function TemperatureSheet({
  controller,
  title,
  initialC = DEFAULT_INITIAL_C,
  onConfirm,
  onUseForecast,
}: Props): ReactElement {
  const [editedC, setEditedC] = useState<number | null>(null);
  const temperatureC = editedC ?? initialC;

  function runAndClose(action: () => void): void {
    action();
    setEditedC(null);
    controller.close();
  }

  const footer = (
    <>
      <Button label="Done" onPress={() => runAndClose(() => onConfirm(temperatureC))} />
      {onUseForecast && (
        <Button
          variant="text"
          label="Use today's forecast"
          onPress={() => runAndClose(onUseForecast)}
        />
      )}
    </>
  );

  return (
    <Sheet controller={controller} title={title} footer={footer}>
      <TemperatureStepper temperatureC={temperatureC} onChange={setEditedC} />
      {onUseForecast && <WeatherAttribution />}
    </Sheet>
  );
}
