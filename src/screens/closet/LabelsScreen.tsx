import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { EmptyState } from '../../components/common/EmptyState';
import { OptionRow } from '../../components/common/OptionRow';
import { Screen } from '../../components/common/Screen';
import { Sheet } from '../../components/common/Sheet';
import { Skeleton } from '../../components/common/Skeleton';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { Illustration } from '../../components/illustrations/Illustration';
import { LabelEditor } from '../../components/labels/LabelEditor';
import { useServices } from '../../contexts/ServicesContext';
import type { LabelCount } from '../../db/labelRepository';
import { formatCount } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useLabels, useReplaceLabel } from '../../hooks/useLabels';
import { useSheet } from '../../hooks/useSheet';
import { useIsAwaitingFirstSync } from '../../hooks/useSyncStatus';
import type { ScreenProps } from '../../navigation/routes';
import { GUTTER, sizes, spacing } from '../../styles/layout';

export function LabelsScreen({ navigation }: ScreenProps<'Labels'>): ReactElement {
  const { dialogs } = useServices();
  const labels = useLabels();
  const isAwaitingFirstSync = useIsAwaitingFirstSync();
  const replaceLabel = useAction(useReplaceLabel());
  const sheet = useSheet();
  const [editedLabel, setEditedLabel] = useState<LabelCount | null>(null);

  function editLabel(label: LabelCount): void {
    setEditedLabel(label);
    sheet.open();
  }

  function renameLabel({ name }: LabelCount, newName: string): void {
    sheet.close();
    if (newName !== name) replaceLabel.run(name, newName);
  }

  async function deleteLabel({ name, itemCount }: LabelCount): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: `Delete “${name}”?`,
      message: `The label comes off ${formatCount(itemCount, 'item')}. Nothing leaves your closet.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) replaceLabel.run(name, null);
  }

  return (
    <Screen>
      <StackHeader title="Labels" />
      {labels?.length === 0 && !isAwaitingFirstSync ? (
        <EmptyState
          illustration={<Illustration variant="labels" />}
          title="No labels yet"
          message="Add labels such as “Work” or “To repair” to your items, then filter by them."
          action={{
            label: 'Go to your closet',
            onPress: () => navigation.popTo('Tabs', { screen: 'ClosetTab' }),
          }}
        />
      ) : (
        <FlatList
          data={labels}
          keyExtractor={(label) => label.name}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Text color="foregroundMuted" style={styles.introduction}>
              Tap a label to rename, merge or delete it on all of its items.
            </Text>
          }
          ListEmptyComponent={<Skeleton style={styles.skeleton} />}
          renderItem={({ item: label }) => (
            <OptionRow
              icon="tag-outline"
              label={label.name}
              description={formatCount(label.itemCount, 'item')}
              onPress={() => editLabel(label)}
            />
          )}
        />
      )}
      <Sheet controller={sheet} title="Edit label">
        {editedLabel && labels && (
          <LabelEditor
            label={editedLabel.name}
            otherLabels={labels.map(({ name }) => name).filter((name) => name !== editedLabel.name)}
            onRename={(newName) => renameLabel(editedLabel, newName)}
            onDelete={() => sheet.closeThen(() => deleteLabel(editedLabel))}
          />
        )}
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    paddingHorizontal: GUTTER,
  },
  skeleton: { height: sizes.control },
  introduction: { paddingBottom: spacing.sm },
});
