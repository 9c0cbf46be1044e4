import type { ReactElement } from 'react';

import { StackHeader } from '../../components/common/StackHeader';
import { RemainingJobCount } from '../../components/paywall/RemainingJobCount';
import { SuggestionGate } from '../../components/suggestions/SuggestionGate';
import { SuggestionWorkspace } from '../../components/suggestions/SuggestionWorkspace';

export function SuggestionsScreen(): ReactElement {
  const header = (
    <StackHeader title="Suggestions">
      <RemainingJobCount />
    </StackHeader>
  );

  return (
    <SuggestionGate
      scope={{ goal: 'day' }}
      header={header}
      lockedMessage="Get outfits from your own clothes, picked for the weather and the occasion."
    >
      {(controller) => <SuggestionWorkspace header={header} controller={controller} />}
    </SuggestionGate>
  );
}
