import type { ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import type { ItemView } from '../../db/itemRepository';
import { useMediaUri } from '../../hooks/useMediaUri';
import { useUnsentStrokes } from '../../hooks/usePhotoEditing';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { GUTTER, radii } from '../../styles/layout';
import { EmptyState } from '../common/EmptyState';
import { Skeleton } from '../common/Skeleton';
import { Illustration } from '../illustrations/Illustration';
import { RepairSurface } from './RepairSurface';
import type { RepairSession } from './useRepairSession';

interface Props {
  item: ItemView;
  maskKey: string;
  session: RepairSession;
}

export function RepairStage({ item, maskKey, session }: Props): ReactElement {
  const styles = useStyles();
  const photo = useMediaUri(item.originalPhotoKey, 'canvas');
  const mask = useMediaUri(maskKey, 'canvas');
  const unsentStrokes = useUnsentStrokes(item);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) session.setStageSize({ width: layout.width, height: layout.height });
  }

  if (photo.isUnavailable || mask.isUnavailable) {
    return (
      <EmptyState
        illustration={<Illustration variant="offline" />}
        title="The photo isn't on this device yet"
        message="It will appear here as soon as you're back online."
      />
    );
  }

  return (
    <View testID="repair-stage" onLayout={handleLayout} style={styles.stage}>
      {session.layout && photo.uri && mask.uri && unsentStrokes ? (
        <RepairSurface
          session={session}
          layout={session.layout}
          sources={{ photoUri: photo.uri, maskUri: mask.uri }}
          unsentStrokes={unsentStrokes}
        />
      ) : (
        <Skeleton style={styles.skeleton} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stage: {
    flex: 1,
    marginHorizontal: GUTTER,
    borderRadius: radii.lg,
    backgroundColor: colors.tile,
    overflow: 'hidden',
  },
  skeleton: { flex: 1 },
}));
