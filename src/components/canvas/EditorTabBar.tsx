import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DraftState } from '../../hooks/useDraftState';
import { GUTTER, spacing } from '../../styles/layout';
import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';

const TABS = [
  { value: 'canvas', label: 'Canvas' },
  { value: 'inspiration', label: 'Inspiration' },
] as const;

export type EditorTab = (typeof TABS)[number]['value'];

interface Props {
  tab: EditorTab;
  history: Pick<DraftState, 'canUndo' | 'canRedo' | 'undo' | 'redo'>;
  onChange: (tab: EditorTab) => void;
}

export function EditorTabBar({ tab, history, onChange }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <SegmentedControl
        label="Editor section"
        options={TABS}
        value={tab}
        onChange={onChange}
        style={styles.tabs}
      />
      {tab === 'canvas' && (
        <>
          <IconButton
            icon="undo"
            label="Undo"
            isDisabled={!history.canUndo}
            onPress={history.undo}
          />
          <IconButton
            icon="redo"
            label="Redo"
            isDisabled={!history.canRedo}
            onPress={history.redo}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: spacing.sm,
  },
  tabs: { flexShrink: 1, marginRight: 'auto' },
});
