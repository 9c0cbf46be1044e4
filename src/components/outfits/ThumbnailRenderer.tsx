import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { findOutfitView, type OutfitView } from '../../db/outfitRepository';
import { useStaleOutfits } from '../../hooks/useOutfits';
import { useConnectionStatus, useHasSyncedOnce } from '../../hooks/useSyncStatus';
import { OutfitCapture } from './OutfitCapture';

const THUMBNAIL_WIDTH_PX = 600;

/**
 * Flattens outfits whose thumbnail is missing or stale, one at a time, while its screen is focused.
 * It attempts each signature once. Two devices that disagree about an outfit therefore stop after
 * one write each, and an outfit whose photo cannot be loaded does not block the others.
 */
export function ThumbnailRenderer(): ReactElement | null {
  const account = useAccount();
  const { isOffline } = useConnectionStatus();
  const isFocused = useIsFocused();
  // During the first sync an outfit can arrive before its items and look stale.
  const isEnabled = useHasSyncedOnce() === true && isFocused;
  const staleOutfits = useStaleOutfits(isEnabled);
  const [attemptsById, setAttemptsById] = useState<Record<string, string>>({});

  // A photo that was unavailable offline gets another attempt once the connection returns.
  const getAttempt = (outfit: OutfitView): string => `${outfit.currentSignature}:${isOffline}`;
  const outfit = isEnabled
    ? staleOutfits?.find((candidate) => attemptsById[candidate.id] !== getAttempt(candidate))
    : undefined;
  if (!outfit) return null;

  const storeThumbnail = async (uri: string): Promise<void> => {
    const { photoKey } = await account.media.importPhoto(uri);
    await account.edit(async ({ transaction, mutate }) => {
      const latest = await findOutfitView(transaction, outfit.id);
      if (
        latest?.currentSignature !== outfit.currentSignature ||
        latest.thumbnailSignature === latest.currentSignature
      )
        return;
      await mutate({
        type: 'outfit.setThumbnail',
        rowId: outfit.id,
        args: { thumbnailKey: photoKey, thumbnailSignature: outfit.currentSignature },
      });
    });
  };

  const finishAttempt = (error: unknown): void => {
    // Cards draw the pieces themselves until a thumbnail exists, so the user has nothing to do.
    if (error) console.warn(`Rendering the thumbnail of outfit ${outfit.id} failed`, error);
    setAttemptsById((attempts) => ({ ...attempts, [outfit.id]: getAttempt(outfit) }));
  };

  return (
    <OutfitCapture
      key={`${outfit.id}:${outfit.currentSignature}`}
      outfit={outfit}
      widthPx={THUMBNAIL_WIDTH_PX}
      onCapture={storeThumbnail}
      onFinish={finishAttempt}
    />
  );
}
