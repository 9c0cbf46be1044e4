import { useState, type ReactElement } from 'react';

import type { CatalogKind } from '../../domain/catalog';
import { FIELD_LIMITS } from '../../generated/vocabulary';
import { useCatalog } from '../../hooks/useCatalog';
import { useSheet } from '../../hooks/useSheet';
import { Button } from '../common/Button';
import { SelectField } from '../common/SelectField';
import { Sheet } from '../common/Sheet';
import { CatalogOptionList } from './CatalogOptionList';
import { CatalogRequestForm } from './CatalogRequestForm';

interface Props {
  /** An item has one brand and several materials. */
  kind: CatalogKind;
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

const FIELD_TEXTS = {
  brand: { label: 'Brand', placeholder: 'Choose a brand' },
  material: { label: 'Materials', placeholder: 'Choose materials' },
};

export function CatalogField({ kind, selectedIds, onChange }: Props): ReactElement {
  const sheet = useSheet();
  const catalog = useCatalog();
  /** The initial name while the request form is shown in place of the list. */
  const [requestName, setRequestName] = useState<string | null>(null);
  const options = catalog.options.filter((option) => option.kind === kind);
  const resolvedIds = selectedIds.map((id) => catalog.findOption(id)?.id ?? id);

  function openSheet(): void {
    setRequestName(null);
    sheet.open();
  }

  function selectOption(optionId: string): void {
    if (kind === 'brand') {
      onChange([optionId]);
      sheet.close();
    } else {
      onChange([...new Set([...resolvedIds, optionId])]);
      setRequestName(null);
    }
  }

  function toggleOption(optionId: string): void {
    if (kind === 'material' && resolvedIds.includes(optionId))
      onChange(resolvedIds.filter((id) => id !== optionId));
    else selectOption(optionId);
  }

  return (
    <>
      <SelectField
        {...FIELD_TEXTS[kind]}
        value={catalog.formatNames(selectedIds) || null}
        onPress={openSheet}
        onClear={() => onChange([])}
      />
      {requestName === null ? (
        <Sheet
          controller={sheet}
          title={FIELD_TEXTS[kind].label}
          layout="list"
          footer={kind === 'material' && <Button label="Done" onPress={sheet.close} />}
        >
          <CatalogOptionList
            kind={kind}
            options={options}
            selectedIds={resolvedIds}
            isFull={resolvedIds.length >= FIELD_LIMITS.materialCount}
            onToggle={toggleOption}
            onRequest={setRequestName}
          />
        </Sheet>
      ) : (
        <Sheet controller={sheet} title={`Request a ${kind}`}>
          <CatalogRequestForm
            kind={kind}
            options={options}
            initialName={requestName}
            onSelect={selectOption}
            onCancel={() => setRequestName(null)}
          />
        </Sheet>
      )}
    </>
  );
}
