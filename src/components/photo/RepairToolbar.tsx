import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/layout';
import { IconButton } from '../common/IconButton';
import type { RepairSession } from './useRepairSession';

interface Props {
  session: RepairSession;
}

const ZOOM_STEP = 2;

export function RepairToolbar({ session }: Props): ReactElement {
  return (
    <View style={styles.toolbar}>
      <IconButton
        icon="magnify-minus-outline"
        label="Zoom out"
        onPress={() => session.zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton
        icon="magnify-plus-outline"
        label="Zoom in"
        onPress={() => session.zoomBy(ZOOM_STEP)}
      />
      <IconButton
        icon={session.cursor ? 'gesture' : 'cursor-move'}
        label={session.cursor ? 'Hide brush buttons' : 'Show brush buttons'}
        onPress={session.toggleCursor}
      />
      <View style={styles.spacer} />
      <IconButton icon="undo" label="Undo" isDisabled={!session.canUndo} onPress={session.undo} />
      <IconButton icon="redo" label="Redo" isDisabled={!session.canRedo} onPress={session.redo} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  spacer: { flex: 1 },
});
