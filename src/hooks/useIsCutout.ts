import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import type { ItemView } from '../db/itemRepository';
import { isTransparentThumbnail } from '../domain/thumbnailFormat';
import { useMediaUri } from './useMediaUri';

/**
 * True when the background was removed, or when the user added a photo that was already transparent.
 * Undefined while the thumbnail's header is being read.
 */
export function useIsCutout({
  photoKey,
  isBackgroundRemoved,
}: Pick<ItemView, 'photoKey' | 'isBackgroundRemoved'>): boolean | undefined {
  const { fileStore } = useServices();
  const { uri } = useMediaUri(photoKey, 'thumbnail');
  const { data, isLoading } = useQuery({
    queryKey: ['isTransparent', photoKey],
    queryFn:
      uri && !isBackgroundRemoved
        ? async () => isTransparentThumbnail(await fileStore.readUri(uri))
        : skipToken,
  });
  return isLoading ? undefined : isBackgroundRemoved || data === true;
}
