import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { toggleValue } from '../../domain/toggleValue';
import { useSheet } from '../../hooks/useSheet';
import { spacing } from '../../styles/layout';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface Props<Value> {
  title: string;
  options: { value: Value; label: string; leading?: ReactNode }[];
  values: Value[] | undefined;
  onChange: (values: Value[]) => void;
  /** Shown when there are no options. */
  emptyMessage?: string;
  /** A link below the options. It runs after the sheet has closed. */
  link?: { label: string; onPress: () => void };
}

/** A dropdown chip that names its selected values, and the sheet that changes them. */
export function FilterMenu<Value extends string>({
  title,
  options,
  values = [],
  onChange,
  emptyMessage,
  link,
}: Props<Value>): ReactElement {
  const sheet = useSheet();
  const selectedLabels = options
    .filter(({ value }) => values.includes(value))
    .map(({ label }) => label);
  const [firstLabel = title] = selectedLabels;

  function openSheet(): void {
    Keyboard.dismiss();
    sheet.open();
  }

  const footer = (
    <View style={styles.buttons}>
      <Button
        label="Clear"
        variant="secondary"
        isDisabled={values.length === 0}
        onPress={() => onChange([])}
        style={styles.button}
      />
      <Button label="Done" onPress={sheet.close} style={styles.button} />
    </View>
  );

  return (
    <>
      <Chip
        variant="dropdown"
        label={
          selectedLabels.length > 1 ? `${firstLabel} +${selectedLabels.length - 1}` : firstLabel
        }
        accessibilityLabel={[`${title} filter`, ...selectedLabels].join(', ')}
        isSelected={values.length > 0}
        onPress={openSheet}
      />
      <Sheet controller={sheet} title={title} footer={footer}>
        {options.length === 0 ? (
          <Text color="foregroundMuted">{emptyMessage}</Text>
        ) : (
          <ChipRow layout="wrap">
            {options.map(({ value, label, leading }) => (
              <Chip
                key={value}
                label={label}
                leading={leading}
                isSelected={values.includes(value)}
                onPress={() => onChange(toggleValue(values, value))}
              />
            ))}
          </ChipRow>
        )}
        {link && (
          <Button
            label={link.label}
            variant="text"
            size="compact"
            icon="pencil-outline"
            onPress={() => sheet.closeThen(link.onPress)}
            style={styles.link}
          />
        )}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
  link: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
