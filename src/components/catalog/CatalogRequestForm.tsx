import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage, getMessageForCode } from '../../api/errorMessages';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { findOptionByName, type CatalogKind, type CatalogOption } from '../../domain/catalog';
import { formatLengthLimit } from '../../domain/text';
import { FIELD_LIMITS } from '../../generated/vocabulary';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ControlledTextField } from '../common/ControlledTextField';
import { Text } from '../common/Text';

interface Props {
  kind: CatalogKind;
  options: CatalogOption[];
  initialName: string;
  /** Receives the new request, or the approved entry that already has the name. */
  onSelect: (optionId: string) => void;
  onCancel: () => void;
}

const { nameLength, noteLength } = FIELD_LIMITS;

const requestFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.').max(nameLength, formatLengthLimit(nameLength)),
  note: z.string().trim().max(noteLength, formatLengthLimit(noteLength)),
});

export function CatalogRequestForm({
  kind,
  options,
  initialName,
  onSelect,
  onCancel,
}: Props): ReactElement {
  const account = useAccount();
  const { clock } = useServices();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(requestFormSchema),
    defaultValues: { name: initialName, note: '' },
  });
  const saveError = formState.errors.root?.message;

  const submitForm = handleSubmit(async ({ name, note }) => {
    const existingOption = findOptionByName(options, name);
    if (existingOption?.status === 'approved') return onSelect(existingOption.id);
    if (existingOption)
      return setError('name', { message: getMessageForCode('already_requested') });

    const rowId = account.createId();
    const args = { kind, name, note: note || null, createdAt: clock.now().toISOString() };
    try {
      await account.mutate({ type: 'catalogRequest.create', rowId, args });
      onSelect(rowId);
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  return (
    <>
      <Text color="foregroundMuted">
        You can use it right away. We add it for everyone once we have checked it.
      </Text>
      <ControlledTextField
        control={control}
        name="name"
        label={kind === 'brand' ? 'Brand name' : 'Material name'}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ControlledTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="A website or anything that helps us check it"
        multiline
      />
      {saveError && <Banner tone="danger" message={saveError} />}
      <Button
        label="Send request"
        isLoading={formState.isSubmitting}
        onPress={() => submitForm()}
      />
      <Button label="Back to the list" variant="text" onPress={onCancel} />
    </>
  );
}
