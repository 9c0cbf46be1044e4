import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { readLocalValue } from '../../db/localValueRepository';
import { OUTFIT_DRAFTS } from '../../db/outfitDraftRepository';
import { localValues } from '../../db/schema';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { Banner } from '../common/Banner';

interface Props {
  style: StyleProp<ViewStyle>;
}

/** Offers the draft that was open when the app was last closed. */
export function DraftBanner({ style }: Props): ReactElement | null {
  const navigation = useNavigation();
  // The editor writes its draft after each edit, and that draft needs no banner.
  const drafts = useLocalQuery({
    key: ['outfitDrafts'],
    tables: [localValues],
    read: (sql) => readLocalValue(sql, OUTFIT_DRAFTS),
    isEnabled: useIsFocused(),
  });
  const draft = drafts?.at(0);
  if (!draft) return null;

  return (
    <Banner
      tone="accent"
      icon="pencil-outline"
      message={
        draft.details.name
          ? `“${draft.details.name}” has unsaved changes.`
          : 'You have an unsaved outfit.'
      }
      action={{
        label: 'Continue',
        onPress: () => navigation.navigate('OutfitEditor', { outfitId: draft.outfitId }),
      }}
      style={style}
    />
  );
}
