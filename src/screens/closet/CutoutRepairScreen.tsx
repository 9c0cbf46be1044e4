import type { ReactElement } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { Illustration } from '../../components/illustrations/Illustration';
import { CutoutRepairEditor } from '../../components/photo/CutoutRepairEditor';
import { useItem } from '../../hooks/useItems';
import type { ScreenProps } from '../../navigation/routes';

export function CutoutRepairScreen({
  route,
  navigation,
}: ScreenProps<'CutoutRepair'>): ReactElement {
  const item = useItem(route.params.itemId);

  // The key drops strokes that were drawn on a photo that another device has replaced.
  if (item?.maskKey) {
    return <CutoutRepairEditor key={item.originalPhotoKey} item={item} maskKey={item.maskKey} />;
  }

  return (
    <Screen>
      <StackHeader title="Fix cutout" leading="close" />
      {item !== undefined && (
        <EmptyState
          illustration={<Illustration variant="noResults" />}
          title="There's no cutout to fix"
          message="This item was deleted or has a new photo."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
