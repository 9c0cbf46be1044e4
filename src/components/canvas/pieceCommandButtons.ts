import type { PieceCommand } from '../../domain/canvas/pieceCommands';
import type { IconName } from '../common/Icon';

export interface PieceCommandButton {
  name: PieceCommand;
  label: string;
  icon: IconName;
}

export const LAYER_BUTTONS: PieceCommandButton[] = [
  { name: 'bringForward', label: 'Bring forward', icon: 'arrange-bring-forward' },
  { name: 'sendBackward', label: 'Send backward', icon: 'arrange-send-backward' },
  { name: 'swap', label: 'Swap for another item', icon: 'swap-horizontal' },
];

export const REMOVE_BUTTON: PieceCommandButton = {
  name: 'remove',
  label: 'Remove from outfit',
  icon: 'trash-can-outline',
};

export const TRANSFORM_BUTTONS: PieceCommandButton[] = [
  { name: 'moveLeft', label: 'Move left', icon: 'arrow-left' },
  { name: 'moveUp', label: 'Move up', icon: 'arrow-up' },
  { name: 'moveDown', label: 'Move down', icon: 'arrow-down' },
  { name: 'moveRight', label: 'Move right', icon: 'arrow-right' },
  { name: 'shrink', label: 'Make smaller', icon: 'magnify-minus-outline' },
  { name: 'enlarge', label: 'Make larger', icon: 'magnify-plus-outline' },
  { name: 'rotateLeft', label: 'Rotate left', icon: 'rotate-left' },
  { name: 'rotateRight', label: 'Rotate right', icon: 'rotate-right' },
];

export const ALL_PIECE_BUTTONS = [...TRANSFORM_BUTTONS, ...LAYER_BUTTONS, REMOVE_BUTTON];
