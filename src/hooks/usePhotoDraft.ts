import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { rotateCrop, type Crop } from '../domain/crop';
import type { DisplayedPhoto } from '../domain/itemPhoto';
import type { PhotoEdits } from '../services/PhotoProcessor';
import { useAction } from './useAction';

/** Edits always apply to the picked file, so repeating them does not compress the photo again. */
export interface PhotoSource {
  uri: string;
  edits: PhotoEdits;
}

/** At least one of the two is set. */
interface InitialPhoto {
  /** A picked file. */
  uri: string | undefined;
  /** The original photo of an existing item. */
  savedKey: string | undefined;
}

export interface PhotoDraft {
  /** Null while an existing item's photo is unchanged. */
  source: PhotoSource | null;
  /** The compressed and stored result of `source`. Undefined while it is being made. */
  photo: DisplayedPhoto | undefined;
  error: Error | null;
  retry: () => void;
  /** Resolves to the result of `source` once it is stored. */
  waitForPhoto: () => Promise<DisplayedPhoto | null>;
  /** Resolves to `source`, or to the existing item's original photo, which may need a download. */
  resolveSource: () => Promise<PhotoSource>;
  replace: (uri: string) => void;
  /** Returns to the photo of an existing item. */
  revert: () => void;
  rotate: () => void;
  crop: (source: PhotoSource, crop: Crop) => void;
}

const NEXT_ROTATION = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

/** The photo of the item form. It is compressed while the user types, so that Save is immediate. */
export function usePhotoDraft(initial: InitialPhoto): PhotoDraft {
  const { media } = useAccount();
  const queryClient = useQueryClient();
  const [source, setSource] = useState<PhotoSource | null>(
    initial.uri ? { uri: initial.uri, edits: {} } : null,
  );
  const importQuery = {
    queryKey: ['importedPhoto', source],
    queryFn: source ? () => media.importPhoto(source.uri, source.edits) : skipToken,
  } as const;
  const { data: photo, error, refetch } = useQuery<DisplayedPhoto>(importQuery);

  async function resolveSource(): Promise<PhotoSource> {
    if (source) return source;
    if (!initial.savedKey) throw new Error('initial.savedKey is required while source is null');
    return { uri: await media.getUri(initial.savedKey, 'full'), edits: {} };
  }

  const rotate = useAction(async () => {
    const {
      uri,
      edits: { rotationDegrees = 0, crop },
    } = await resolveSource();
    setSource({
      uri,
      edits: { rotationDegrees: NEXT_ROTATION[rotationDegrees], crop: crop && rotateCrop(crop) },
    });
  });

  return {
    source,
    photo,
    error,
    retry: () => void refetch(),
    waitForPhoto: async () => source && queryClient.fetchQuery<DisplayedPhoto>(importQuery),
    resolveSource,
    replace: (uri) => setSource({ uri, edits: {} }),
    revert: () => setSource(null),
    rotate: () => rotate.run(),
    crop: ({ uri, edits }, crop) => setSource({ uri, edits: { ...edits, crop } }),
  };
}
