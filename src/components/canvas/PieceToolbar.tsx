import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { PieceCommand } from '../../domain/canvas/pieceCommands';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { FLOATING_SHADOW, sizes, spacing } from '../../styles/layout';
import { IconButton } from '../common/IconButton';
import {
  LAYER_BUTTONS,
  REMOVE_BUTTON,
  TRANSFORM_BUTTONS,
  type PieceCommandButton,
} from './pieceCommandButtons';

interface Props {
  itemName: string;
  disabledCommands: PieceCommand[];
  /** Anchors the toolbar to the top of the canvas, clear of a piece in the lower half. */
  isAtTop: boolean;
  onCommand: (command: PieceCommand) => void;
}

const ICON_SIZE = 22;
const TRANSFORM_COLUMN_COUNT = 4;

export function PieceToolbar({
  itemName,
  disabledCommands,
  isAtTop,
  onCommand,
}: Props): ReactElement {
  const styles = useStyles();
  // While the step buttons are open the toolbar keeps its edge, so they stay under the finger.
  const [expandedEdge, setExpandedEdge] = useState<'top' | 'bottom' | null>(null);
  const edge = expandedEdge ?? (isAtTop ? 'top' : 'bottom');

  function renderButton({ name, label, icon }: PieceCommandButton): ReactElement {
    return (
      <IconButton
        key={name}
        icon={icon}
        label={label}
        color="onOverlay"
        iconSize={ICON_SIZE}
        isDisabled={disabledCommands.includes(name)}
        onPress={() => onCommand(name)}
      />
    );
  }

  return (
    <View role="toolbar" aria-label={itemName} style={[styles.toolbar, styles[edge]]}>
      <View style={styles.row}>
        {LAYER_BUTTONS.map(renderButton)}
        <IconButton
          icon="arrow-all"
          label={expandedEdge ? 'Hide step buttons' : 'Move, resize or rotate in steps'}
          color={expandedEdge ? 'accent' : 'onOverlay'}
          iconSize={ICON_SIZE}
          onPress={() => setExpandedEdge(expandedEdge ? null : edge)}
        />
        {renderButton(REMOVE_BUTTON)}
      </View>
      {expandedEdge && <View style={styles.grid}>{TRANSFORM_BUTTONS.map(renderButton)}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.overlay,
    boxShadow: FLOATING_SHADOW,
  },
  top: { top: spacing.sm },
  bottom: { bottom: spacing.sm, flexDirection: 'column-reverse' },
  row: { flexDirection: 'row' },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    width: TRANSFORM_COLUMN_COUNT * sizes.touchTarget,
  },
}));
