import type { ReactElement } from 'react';

import { Button } from '../../components/common/Button';
import { Field } from '../../components/common/Field';
import { FormScreen } from '../../components/common/FormScreen';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { TextField } from '../../components/common/TextField';
import { ImportAllowance } from '../../components/import/ImportAllowance';
import { ImportPhotoList } from '../../components/import/ImportPhotoList';
import { CategoryChips } from '../../components/items/CategoryChips';
import { PhotoJobSwitches } from '../../components/items/PhotoJobSwitches';
import { SHARED_NAME_LENGTH } from '../../domain/bulkImport';
import { formatCount } from '../../domain/text';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useImportReview } from '../../hooks/useImportReview';
import type { ScreenProps } from '../../navigation/routes';

export function BulkImportScreen({ navigation, route }: ScreenProps<'BulkImport'>): ReactElement {
  const review = useImportReview(route.params.photoUris);
  const { allowLeaving } = useDiscardGuard(Boolean(review?.photos.length));
  const header = <StackHeader title="Import" leading="close" />;

  const startImport = useAction(async () => {
    await review?.startImport();
    allowLeaving();
    navigation.goBack();
  });

  if (!review) return <Screen>{header}</Screen>;
  const { photos, shared, jobs, importCount, updateShared } = review;
  const categoryHint = jobs.kinds.includes('removeBg')
    ? 'Leave names and categories empty, and we suggest them from each cutout.'
    : 'Photos without a category go under Other. You can change it later.';

  return (
    <FormScreen
      header={header}
      footer={
        <Button
          label={`Import ${formatCount(importCount, 'item')}`}
          isLoading={startImport.isRunning}
          isDisabled={importCount === 0}
          onPress={() => startImport.run()}
        />
      }
    >
      <ImportAllowance review={review} />
      <PhotoJobSwitches jobs={jobs} />
      <Field label="Category for all" hint={categoryHint}>
        <CategoryChips
          category={shared.category}
          onChange={(category) =>
            updateShared({ category: category === shared.category ? null : category })
          }
        />
      </Field>
      <TextField
        label="Name for all"
        placeholder="Optional. We add a number to each."
        maxLength={SHARED_NAME_LENGTH}
        returnKeyType="done"
        value={shared.name}
        onChangeText={(name) => updateShared({ name })}
      />
      <SectionHeader title={formatCount(photos.length, 'photo')} />
      {photos.length === 0 && (
        <Text color="foregroundMuted">Close this screen to choose other photos.</Text>
      )}
      <ImportPhotoList review={review} />
    </FormScreen>
  );
}
