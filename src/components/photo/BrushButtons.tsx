import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Point } from '../../domain/canvas/geometry';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import type { RepairSession } from './useRepairSession';

interface Props {
  session: RepairSession;
  cursor: Point;
}

const DIRECTIONS = [
  { name: 'left', x: -1, y: 0 },
  { name: 'up', x: 0, y: -1 },
  { name: 'down', x: 0, y: 1 },
  { name: 'right', x: 1, y: 0 },
] as const;

/** Paints without a gesture. */
export function BrushButtons({ session, cursor }: Props): ReactElement {
  const verb = session.brush.mode === 'erase' ? 'Erase' : 'Restore';
  const position = `${Math.round(cursor.x * 100)}% from the left, ${Math.round(cursor.y * 100)}% from the top`;

  return (
    <View style={styles.row}>
      {DIRECTIONS.map((direction) => (
        <IconButton
          key={direction.name}
          icon={`arrow-${direction.name}`}
          label={`Move brush ${direction.name}`}
          onPress={() => session.moveCursor(direction)}
        />
      ))}
      <Button
        label={`${verb} here`}
        accessibilityLabel={`${verb} here, ${position}`}
        variant="secondary"
        size="compact"
        onPress={() => session.paint([cursor])}
        style={styles.apply}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  apply: { flexGrow: 1 },
});
