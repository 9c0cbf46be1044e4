import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import type { MediaSize } from '../domain/entities';

const RETRY_INTERVAL_MS = 5000;

interface MediaUri {
  uri: string | undefined;
  /** The file is not on this device and its download failed. The download is repeated. */
  isUnavailable: boolean;
}

export function useMediaUri(mediaKey: string, size: MediaSize): MediaUri {
  const { media } = useAccount();
  const { data, errorUpdateCount } = useQuery({
    queryKey: ['mediaUri', mediaKey, size],
    queryFn: () => media.getUri(mediaKey, size),
    refetchInterval: (query) => (query.state.status === 'error' ? RETRY_INTERVAL_MS : false),
  });
  return { uri: data, isUnavailable: data === undefined && errorUpdateCount > 0 };
}
