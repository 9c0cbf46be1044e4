import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSheet } from '../../hooks/useSheet';
import type { SuggestJobController } from '../../hooks/useSuggestJob';
import { GUTTER, spacing } from '../../styles/layout';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { Illustration } from '../illustrations/Illustration';
import { SeedToggleList } from './SeedToggleList';
import { SuggestionActions } from './SuggestionActions';
import { SuggestionInputs } from './SuggestionInputs';
import { SuggestionNotice } from './SuggestionNotice';
import { SuggestionResults } from './SuggestionResults';
import { SuggestionSkeleton } from './SuggestionSkeleton';
import { TemperatureSheet } from './TemperatureSheet';
import { useCarouselLayout } from './useCarouselLayout';
import { useSuggestionForm } from './useSuggestionForm';

interface Props {
  header: ReactNode;
  controller: SuggestJobController;
}

/** The Suggestions screen of a subscriber whose closet can make an outfit. */
export function SuggestionWorkspace({ header, controller }: Props): ReactElement {
  const { job, isPending, errorMessage } = controller;
  const form = useSuggestionForm(controller);
  const layout = useCarouselLayout();
  const temperaturePrompt = useSheet();
  const [selection, setSelection] = useState({ jobId: job?.id, index: 0 });
  const selectedIndex = selection.jobId === job?.id ? selection.index : 0;
  const proposal = isPending ? undefined : controller.proposals?.at(0);
  const canRequest = controller.canStart && !form.seedProblem;

  function requestSuggestions(): void {
    if (form.weather) form.submit();
    else temperaturePrompt.open();
  }

  // The outfits on screen stay usable while no new job can replace them.
  const footer =
    proposal && !(form.hasChanged && canRequest) ? (
      <SuggestionActions suggestion={proposal.options[selectedIndex]} day={proposal} />
    ) : (
      <Button
        icon="creation"
        label={errorMessage ? 'Retry' : 'Suggest outfits'}
        isLoading={isPending || (form.isForecastLoading && !form.weather)}
        isDisabled={!canRequest}
        onPress={requestSuggestions}
      />
    );

  return (
    <Screen footer={footer}>
      {header}
      <SuggestionInputs form={form} />
      <SuggestionNotice controller={controller} />
      {form.seedProblem && (
        <Banner tone="danger" message={form.seedProblem} style={styles.banner} />
      )}
      <View onLayout={layout.onLayout} style={styles.body}>
        {isPending && <SuggestionSkeleton cardWidth={layout.cardWidth} />}
        {proposal && (
          <SuggestionResults
            key={job?.id}
            suggestions={proposal.options}
            form={form}
            layout={layout}
            selectedIndex={selectedIndex}
            onSelect={(index) => index !== selectedIndex && setSelection({ jobId: job?.id, index })}
            canRequest={canRequest}
            onRequest={requestSuggestions}
          />
        )}
        {!isPending && !proposal && (
          <EmptyState
            illustration={<Illustration variant="suggestions" />}
            title="What shall I wear?"
            message="Choose the occasion and the temperature, and get up to five outfits from your own clothes."
          >
            {form.seeds.length > 0 && (
              <SeedToggleList
                items={form.seeds}
                seedItemIds={form.seedIds}
                onToggle={form.toggleSeed}
              />
            )}
          </EmptyState>
        )}
      </View>
      <TemperatureSheet
        controller={temperaturePrompt}
        title="How warm is it?"
        onConfirm={form.submit}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER, marginVertical: spacing.xs },
  body: { flex: 1, overflow: 'hidden' },
});
