import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/controls';
import { createTestServices, type TestServices } from '../../../test/createTestServices';
import { renderScreen } from '../../../test/renderScreen';

let services: TestServices;

beforeEach(() => {
  services = createTestServices();
});

async function startExport() {
  await renderScreen('Export', { services });
  await pressButton('Export');
}

function stallDownload() {
  services.fileDownloader.download.mockImplementation(({ signal, onProgress }) => {
    onProgress(2_500_000);
    return new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(new Error('aborted'))),
    );
  });
}

describe('ExportScreen', () => {
  it('hands the downloaded archive to the share sheet', async () => {
    await startExport();

    await waitFor(() =>
      expect(services.sharing.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ uri: 'file:///cache/download', mimeType: 'application/zip' }),
      ),
    );
  });

  it('shows the downloaded size', async () => {
    stallDownload();

    await startExport();

    expect(await screen.findByText('Downloading… 2.5 MB')).toBeOnTheScreen();
  });

  it('aborts on Cancel without an error', async () => {
    stallDownload();
    await startExport();
    await screen.findByText('Downloading… 2.5 MB');

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    await screen.findByRole('button', { name: 'Export' });
    expect(services.fileDownloader.download.mock.calls[0][0].signal.aborted).toBe(true);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('offers Retry after a failed download', async () => {
    services.fileDownloader.download.mockRejectedValue(new Error('offline'));

    await startExport();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(services.sharing.shareFile).not.toHaveBeenCalled();
  });
});
