import type { ReactElement } from 'react';

import { DeletedState } from '../../components/common/DeletedState';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { OutfitPage } from '../../components/outfits/OutfitPage';
import { useOutfit } from '../../hooks/useOutfits';
import type { ScreenProps } from '../../navigation/routes';

export function OutfitScreen({ route }: ScreenProps<'Outfit'>): ReactElement {
  const outfit = useOutfit(route.params.outfitId);
  if (outfit) return <OutfitPage key={outfit.id} outfit={outfit} />;

  return (
    <Screen>
      <StackHeader />
      {outfit === null && <DeletedState entity="outfit" />}
    </Screen>
  );
}
