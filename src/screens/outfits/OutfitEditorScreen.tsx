import { useEffect, type ReactElement } from 'react';

import { OutfitEditor } from '../../components/canvas/OutfitEditor';
import { DeletedState } from '../../components/common/DeletedState';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { useShowToast } from '../../contexts/ToastContext';
import { useOpenedDraft } from '../../hooks/useOpenedDraft';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/routes';

export function OutfitEditorScreen({ route }: ScreenProps<'OutfitEditor'>): ReactElement {
  const { modelPreview, destination, ...request } = route.params ?? {};
  const showToast = useShowToast();
  const profile = useProfile();
  const opened = useOpenedDraft(request);
  const isRestored = opened?.isRestored;

  useEffect(() => {
    if (isRestored) showToast({ message: 'Your unsaved changes are back.' });
  }, [isRestored, showToast]);

  if (opened && profile.isLoaded) {
    return (
      <OutfitEditor
        initialDraft={opened.draft}
        initialItems={opened.items}
        initialUnit={profile.tempUnit}
        modelPreview={modelPreview}
        destination={destination}
      />
    );
  }
  return (
    <Screen>
      <StackHeader leading="close" />
      {opened === null && <DeletedState entity="outfit" />}
    </Screen>
  );
}
