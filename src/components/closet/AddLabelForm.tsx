import { useState, type ReactElement } from 'react';

import { resolveLabel } from '../../domain/itemForm';
import { FIELD_LIMITS } from '../../generated/vocabulary';
import { useLabelNames } from '../../hooks/useLabels';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';
import { LabelSuggestions } from '../items/LabelSuggestions';

interface Props {
  onSubmit: (label: string) => void;
}

export function AddLabelForm({ onSubmit }: Props): ReactElement {
  const [text, setText] = useState('');
  const label = resolveLabel(text, useLabelNames());

  function submitLabel(): void {
    if (label) onSubmit(label);
  }

  return (
    <>
      <TextField
        label="New label"
        placeholder="Work, Favorite, To repair"
        maxLength={FIELD_LIMITS.labelLength}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitLabel}
      />
      <LabelSuggestions typedText={text} onSelect={onSubmit} />
      <Button label="Add to items" isDisabled={!label} onPress={submitLabel} />
    </>
  );
}
