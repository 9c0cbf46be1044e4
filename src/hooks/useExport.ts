import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAccount } from '../contexts/AccountContext';
import { useServices } from '../contexts/ServicesContext';
import { useToday } from './useToday';

interface ExportController {
  isRunning: boolean;
  hasFailed: boolean;
  receivedByteCount: number;
  startExport(): void;
  cancelExport(): void;
}

/** Downloads the account's archive to a file and opens the share sheet. Unmounting cancels it. */
export function useExport(): ExportController {
  const { apiUrl, fileDownloader, sharing } = useServices();
  const { token } = useAccount().session;
  const fileName = `pleat-${useToday()}.zip`;
  const abortController = useRef<AbortController>(null);
  const [receivedByteCount, setReceivedByteCount] = useState(0);

  async function exportAccount(): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setReceivedByteCount(0);
    await fileDownloader.deleteDownloads();
    const uri = await fileDownloader.download({
      url: `${apiUrl}/account/export`,
      headers: { Authorization: `Bearer ${token}` },
      fileName,
      signal,
      onProgress: setReceivedByteCount,
    });
    await sharing.shareFile({ uri, mimeType: 'application/zip', title: fileName });
  }

  const { mutate, reset, isPending, isError } = useMutation({ mutationFn: exportAccount });
  useEffect(() => () => abortController.current?.abort(), []);

  return {
    isRunning: isPending,
    hasFailed: isError,
    receivedByteCount,
    startExport: () => mutate(),
    cancelExport() {
      // Resetting first keeps the aborted download from showing as a failure.
      reset();
      abortController.current?.abort();
    },
  };
}
