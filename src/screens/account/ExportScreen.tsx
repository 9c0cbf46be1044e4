import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InfoList, type InfoEntry } from '../../components/account/InfoList';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { FormScreen } from '../../components/common/FormScreen';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { Illustration } from '../../components/illustrations/Illustration';
import { formatCount } from '../../domain/text';
import { useExport } from '../../hooks/useExport';
import { useUnsentChangeCount } from '../../hooks/useUnsentChangeCount';

const BYTES_PER_MEGABYTE = 1_000_000;

const CONTENTS: InfoEntry[] = [
  {
    icon: 'image-multiple-outline',
    title: 'Photos',
    description: 'Originals, cutouts, outfits and inspiration.',
  },
  {
    icon: 'table',
    title: 'A spreadsheet of your items',
    description: 'Opens in Excel, Numbers or Google Sheets.',
  },
  {
    icon: 'code-json',
    title: 'Everything else',
    description: 'Outfits, collections, your calendar and settings, as JSON.',
  },
];

export function ExportScreen(): ReactElement {
  const { isRunning, hasFailed, receivedByteCount, startExport, cancelExport } = useExport();
  const unsentChangeCount = useUnsentChangeCount();
  const idleLabel = hasFailed ? 'Retry' : 'Export';
  const progressLabel = `Downloading… ${(receivedByteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;

  return (
    <FormScreen
      header={<StackHeader title="Export your data" />}
      footer={
        <>
          {hasFailed && (
            <Banner
              tone="danger"
              message="The export didn't finish. Check your connection and free space."
            />
          )}
          <Button
            label={isRunning ? progressLabel : idleLabel}
            icon="export-variant"
            isLoading={isRunning}
            onPress={startExport}
          />
          {isRunning && <Button variant="text" label="Cancel" onPress={cancelExport} />}
        </>
      }
    >
      <View style={styles.illustration}>
        <Illustration variant="collections" maxWidth={180} />
      </View>
      <Text color="foregroundMuted" align="center">
        Your whole wardrobe in one ZIP file, to keep or to take elsewhere.
      </Text>
      <InfoList entries={CONTENTS} />
      {unsentChangeCount > 0 && (
        <Banner
          tone="accent"
          message={`The export will leave out ${formatCount(unsentChangeCount, 'change')} that this device hasn't uploaded yet.`}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ illustration: { alignItems: 'center' } });
