import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import type { Category } from '../../domain/entities';
import type { ImportReview } from '../../hooks/useImportReview';
import { useSheet } from '../../hooks/useSheet';
import { Sheet } from '../common/Sheet';
import { CategoryChips } from '../items/CategoryChips';
import { ImportRow } from './ImportRow';

export function ImportPhotoList({ review }: { review: ImportReview }): ReactElement {
  const categorySheet = useSheet();
  const [editedIndex, setEditedIndex] = useState(0);

  function openCategorySheet(index: number): void {
    Keyboard.dismiss();
    setEditedIndex(index);
    categorySheet.open();
  }

  function selectCategory(category: Category): void {
    review.updatePhoto(editedIndex, { category });
    categorySheet.close();
  }

  return (
    <>
      {review.photos.map((photo, index) => (
        <ImportRow
          key={photo.uri}
          photo={photo}
          position={index + 1}
          fields={review.resolveFields(photo, index)}
          isOverLimit={index >= review.importCount}
          onChangeName={(name) => review.updatePhoto(index, { name })}
          onPressCategory={() => openCategorySheet(index)}
          onRemove={() => review.removePhoto(index)}
        />
      ))}
      <Sheet controller={categorySheet} title={`Category of photo ${editedIndex + 1}`}>
        <CategoryChips
          category={review.photos.at(editedIndex)?.category ?? review.shared.category}
          onChange={selectCategory}
        />
      </Sheet>
    </>
  );
}
