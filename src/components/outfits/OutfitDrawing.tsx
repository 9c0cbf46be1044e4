import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { CANVAS_ASPECT_RATIO, getPieceSize, type CanvasItem } from '../../domain/canvas/geometry';
import { sortByLayer } from '../../domain/canvas/pieces';
import type { Background, CanvasPiece, MediaSize } from '../../domain/entities';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { CanvasBackground } from './CanvasBackground';
import { PiecePhoto } from './PiecePhoto';

interface Props {
  pieces: readonly CanvasPiece[];
  items: readonly CanvasItem[];
  /** Defaults to the tile color. */
  background?: Background;
  /** `thumbnail` suffices up to a width of about 200 points. */
  photoSize?: MediaSize;
  /** Called for each photo once it is drawn, with the id of its item or the key of the background. */
  onPhotoDisplay?: (photoId: string) => void;
  style?: StyleProp<ViewStyle>;
}

function getPieceFrame(piece: CanvasPiece, aspectRatio: number): ViewStyle {
  const size = getPieceSize(aspectRatio, piece.scale);
  const heightFraction = size.height * CANVAS_ASPECT_RATIO;
  return {
    position: 'absolute',
    left: `${(piece.x - size.width / 2) * 100}%`,
    top: `${(piece.y - heightFraction / 2) * 100}%`,
    width: `${size.width * 100}%`,
    height: `${heightFraction * 100}%`,
    transform: [{ rotate: `${piece.rotation}deg` }],
  };
}

/** Draws pieces on a 3:4 canvas. Every length is a percentage, so it needs no measuring. */
export function OutfitDrawing({
  pieces,
  items,
  background,
  photoSize = 'canvas',
  onPhotoDisplay,
  style,
}: Props): ReactElement {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.canvas, style]}>
      {background && (
        <CanvasBackground
          background={background}
          photoSize={photoSize}
          onPhotoDisplay={() => onPhotoDisplay?.(background.value)}
        />
      )}
      {sortByLayer(pieces).map((piece) => {
        const item = items.find(({ id }) => id === piece.itemId);
        return (
          item && (
            <View key={item.id} style={getPieceFrame(piece, item.aspectRatio)}>
              <PiecePhoto
                item={item}
                size={photoSize}
                onDisplay={() => onPhotoDisplay?.(item.id)}
              />
            </View>
          )
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: { aspectRatio: CANVAS_ASPECT_RATIO, overflow: 'hidden', backgroundColor: colors.tile },
}));
