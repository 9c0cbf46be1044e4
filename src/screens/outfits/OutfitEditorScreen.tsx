import { useEffect, useMemo, type ReactElement } from 'react';

import { OutfitEditor } from '../../components/canvas/OutfitEditor';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { OutfitNotFound } from '../../components/outfits/OutfitNotFound';
import { useShowToast } from '../../contexts/ToastContext';
import { useItemSearch } from '../../hooks/useItemSearch';
import { useOpenedDraft } from '../../hooks/useOpenedDraft';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/routes';

export function OutfitEditorScreen({ route }: ScreenProps<'OutfitEditor'>): ReactElement {
  const { modelPreview, ...request } = route.params ?? {};
  const showToast = useShowToast();
  const profile = useProfile();
  const opened = useOpenedDraft(request);
  // The tray's unfiltered list is the same query, so a piece is drawn as soon as it is added.
  const items = useItemSearch({});
  const itemsById = useMemo(() => items && new Map(items.map((item) => [item.id, item])), [items]);
  const isRestored = opened?.isRestored;

  useEffect(() => {
    if (isRestored) showToast({ message: 'Your unsaved changes are back.' });
  }, [isRestored, showToast]);

  if (opened && itemsById && profile.isLoaded) {
    return (
      <OutfitEditor
        initialDraft={opened.draft}
        itemsById={itemsById}
        initialUnit={profile.tempUnit}
        modelPreview={modelPreview}
      />
    );
  }
  return (
    <Screen>
      <StackHeader leading="close" />
      {opened === null && <OutfitNotFound />}
    </Screen>
  );
}
