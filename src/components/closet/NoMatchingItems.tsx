import type { ReactElement } from 'react';

import { EmptyState } from '../common/EmptyState';
import { Illustration } from '../illustrations/Illustration';

export function NoMatchingItems({ onClear }: { onClear: () => void }): ReactElement {
  return (
    <EmptyState
      illustration={<Illustration variant="noResults" maxWidth={180} />}
      title="No items match"
      message="Try another word, or fewer filters."
      action={{ label: 'Clear filters', onPress: onClear }}
    />
  );
}
