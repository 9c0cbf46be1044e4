import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { shoppingLinkFormSchema } from '../../domain/outfitForms';
import { FIELD_LIMITS } from '../../generated/vocabulary';
import type { SheetController } from '../../hooks/useSheet';
import { Button } from '../common/Button';
import { ControlledTextField } from '../common/ControlledTextField';
import { Sheet } from '../common/Sheet';

export interface LinkFields {
  url: string;
  title: string | null;
}

interface Props {
  controller: SheetController;
  /** The link to edit. Without it the sheet adds one. */
  link?: LinkFields;
  onSubmit: (fields: LinkFields) => void;
}

/** Closing the sheet keeps the typed text for the next time that it opens. */
export function ShoppingLinkSheet({ controller, link, onSubmit }: Props): ReactElement {
  const { control, handleSubmit, reset, setFocus } = useForm({
    resolver: zodResolver(shoppingLinkFormSchema),
    values: { url: link?.url ?? '', title: link?.title ?? '' },
  });

  const submit = handleSubmit((fields) => {
    onSubmit(fields);
    reset();
    controller.close();
  });

  return (
    <Sheet
      controller={controller}
      title={link ? 'Edit shopping link' : 'Add a shopping link'}
      footer={<Button label={link ? 'Save link' : 'Add link'} onPress={() => submit()} />}
    >
      <ControlledTextField
        control={control}
        name="url"
        label="Web address"
        placeholder="shop.example/coat"
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('title')}
      />
      <ControlledTextField
        control={control}
        name="title"
        label="Title (optional)"
        placeholder="Camel wool coat"
        maxLength={FIELD_LIMITS.linkTitleLength}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
