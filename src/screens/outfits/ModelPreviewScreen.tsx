import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { Skeleton } from '../../components/common/Skeleton';
import { StackHeader } from '../../components/common/StackHeader';
import { Illustration } from '../../components/illustrations/Illustration';
import { ModelPreviewPage } from '../../components/model-preview/ModelPreviewPage';
import { CANVAS_ASPECT_RATIO } from '../../domain/canvas/geometry';
import { useItemsByIds } from '../../hooks/useItems';
import { useModelChoice } from '../../hooks/useModelPreview';
import { usePlan } from '../../hooks/usePlan';
import type { ScreenProps } from '../../navigation/routes';
import { radii } from '../../styles/layout';

export function ModelPreviewScreen({
  route,
  navigation,
}: ScreenProps<'ModelPreview'>): ReactElement {
  const { itemIds, outfitId } = route.params;
  const items = useItemsByIds(itemIds);
  const plan = usePlan();
  const [choice, setChoice] = useModelChoice();
  if (plan && choice && items?.length)
    return (
      <ModelPreviewPage
        items={items}
        plan={plan}
        outfitId={outfitId}
        choice={choice}
        onChangeChoice={setChoice}
      />
    );

  return (
    <Screen>
      <StackHeader title="Preview" leading="close" />
      {items?.length === 0 ? (
        <EmptyState
          illustration={<Illustration variant="mannequin" />}
          title="Nothing to wear yet"
          message="Add a few pieces to the outfit, then see them on a model."
          action={{ label: 'Back to the outfit', onPress: () => navigation.goBack() }}
        />
      ) : (
        <Skeleton style={styles.skeleton} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    height: '62%',
    maxWidth: '92%',
    aspectRatio: CANVAS_ASPECT_RATIO,
    margin: 'auto',
    borderRadius: radii.lg,
  },
});
