import type { ReactElement } from 'react';

import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../illustrations/Illustration';

export function EmptyCloset({ onAdd }: { onAdd: () => void }): ReactElement {
  return (
    <EmptyState
      illustration={<Illustration variant="closet" />}
      title="Your closet is empty"
      message="Photograph a few pieces you love, and start building outfits from them."
      action={{ label: 'Add your first item', icon: 'plus', onPress: onAdd }}
    />
  );
}

export function NoMatchingItems({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      illustration={<Illustration variant="noResults" width={180} />}
      title="No items match"
      message="Try another word, or fewer filters."
      action={{ label: 'Clear filters', onPress: onClear }}
    />
  );
}
