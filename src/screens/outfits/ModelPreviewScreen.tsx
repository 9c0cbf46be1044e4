import type { ReactElement } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { Illustration } from '../../components/illustrations/Illustration';
import { ModelPreviewPage } from '../../components/model-preview/ModelPreviewPage';
import { useItemsByIds } from '../../hooks/useItems';
import { usePlan } from '../../hooks/usePlan';
import type { ScreenProps } from '../../navigation/routes';

export function ModelPreviewScreen({
  route,
  navigation,
}: ScreenProps<'ModelPreview'>): ReactElement {
  const { itemIds, outfitId } = route.params;
  const items = useItemsByIds(itemIds);
  const plan = usePlan();
  if (plan && items && items.length > 0)
    return <ModelPreviewPage items={items} plan={plan} outfitId={outfitId} />;

  return (
    <Screen>
      <StackHeader title="Model preview" leading="close" />
      {items?.length === 0 && (
        <EmptyState
          illustration={<Illustration variant="mannequin" />}
          title="Nothing to wear yet"
          message="Add a few pieces to the outfit, then see them on a model."
          action={{ label: 'Back to the outfit', onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
