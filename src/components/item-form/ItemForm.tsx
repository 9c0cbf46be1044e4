import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';

import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { ItemView } from '../../db/itemRepository';
import type { ItemFields } from '../../domain/entities';
import {
  createItemFormSchema,
  createItemFormValues,
  type ItemFormValues,
} from '../../domain/itemForm';
import { listAppliedJobKinds } from '../../domain/photoJobs';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLabelNames } from '../../hooks/useLabels';
import { usePhotoDraft } from '../../hooks/usePhotoDraft';
import { usePhotoJobChoice } from '../../hooks/usePhotoJobChoice';
import { useProfile } from '../../hooks/useProfile';
import { useSaveItem } from '../../hooks/useSaveItem';
import { Button } from '../common/Button';
import { FormScreen } from '../common/FormScreen';
import { StackHeader } from '../common/StackHeader';
import { PhotoJobSwitches } from '../items/PhotoJobSwitches';
import { DetailFields } from './DetailFields';
import { PhotoChangeNotice } from './PhotoChangeNotice';
import { PhotoField } from './PhotoField';
import { RequiredFields } from './RequiredFields';

interface Props {
  /** Null for a new item. */
  item: ItemView | null;
  /** The picked photo, which a new item needs. */
  photoUri: string | undefined;
}

export function ItemForm({ item, photoUri }: Props): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { decimalSeparator } = useServices().locale;
  const { mainCurrency } = useProfile();
  const knownLabels = useLabelNames();
  // A sync may change `item` while the form is open. Only the user's own changes are saved.
  const [initialItem] = useState(item);
  const form = useForm({
    resolver: zodResolver(createItemFormSchema(decimalSeparator, knownLabels)),
    defaultValues: createItemFormValues(initialItem, mainCurrency, decimalSeparator),
  });
  const photoDraft = usePhotoDraft({ uri: photoUri, savedKey: item?.originalPhotoKey });
  const appliedKinds = item ? listAppliedJobKinds(item) : [];
  const photoJobs = usePhotoJobChoice(appliedKinds);
  const saveItem = useSaveItem(initialItem);
  const hasNewPhoto = photoDraft.source !== null;
  const { allowLeaving } = useDiscardGuard(
    form.formState.isDirty || (hasNewPhoto && !photoDraft.error),
  );

  async function submitFields(fields: ItemFields): Promise<void> {
    const itemId = await saveItem({
      fields,
      photo: await photoDraft.waitForPhoto(),
      jobKinds: photoJobs?.kinds ?? [],
    });
    if (itemId === null) return;
    allowLeaving();
    if (item) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Item', { itemId }));
  }

  // A text field with an error takes the focus and scrolls into view. The other controls cannot.
  function reportHiddenError({
    name,
    price,
    category,
    materialIds,
  }: FieldErrors<ItemFormValues>): void {
    const message = category?.message ?? materialIds?.message;
    if (message && !name && !price) showToast({ message });
  }

  const save = useAction(() => form.handleSubmit(submitFields, reportHiddenError)());

  return (
    <FormScreen
      header={<StackHeader title={item ? 'Edit item' : 'Add item'} leading="close" />}
      footer={
        <Button
          label="Save"
          isLoading={save.isRunning}
          isDisabled={!photoJobs || photoDraft.error !== null}
          onPress={() => save.run()}
        />
      }
    >
      <PhotoField draft={photoDraft} item={item} />
      {hasNewPhoto && photoJobs && (
        <>
          <PhotoChangeNotice
            appliedKinds={appliedKinds}
            requestedKinds={photoJobs.kinds}
            onRevert={photoDraft.revert}
          />
          <PhotoJobSwitches jobs={photoJobs} />
        </>
      )}
      <RequiredFields form={form} />
      <DetailFields form={form} item={initialItem} knownLabels={knownLabels} />
    </FormScreen>
  );
}
