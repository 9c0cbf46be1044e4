import { useState } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { openDraft, type OpenedDraft } from '../db/outfitDraftRepository';
import type { DraftRequest } from '../domain/outfitDraft';
import { useLocalQuery } from './useLocalQuery';

/** Reads once per mount. From then on the editor's state is ahead of the database. */
export function useOpenedDraft(request: DraftRequest): OpenedDraft | null | undefined {
  const account = useAccount();
  const [newOutfitId] = useState(() => account.createId());
  return useLocalQuery({
    key: ['openedDraft', newOutfitId],
    tables: [],
    read: (sql) => openDraft(sql, request, newOutfitId),
  });
}
