import { useAccount } from '../contexts/AccountContext';
import { useShowToast } from '../contexts/ToastContext';
import { formatCount } from '../domain/text';
import { useAction } from './useAction';
import { usePhotoPicker } from './usePhotoPicker';

interface LibraryImport {
  /** Opens the photo library and passes the media keys of the readable photos to `onImport`. */
  run: (selectionLimit: number, onImport: (photoKeys: string[]) => void) => void;
  isRunning: boolean;
}

export function useLibraryImport(onPermissionDenied: () => void): LibraryImport {
  const photoPicker = usePhotoPicker({ type: 'outfit' });
  const { media } = useAccount();
  const showToast = useShowToast();

  return useAction(async (selectionLimit: number, onImport: (photoKeys: string[]) => void) => {
    const result = await photoPicker.pickFromLibrary(selectionLimit);
    if (result.status === 'permissionDenied') onPermissionDenied();
    if (result.status !== 'picked') return;

    const { uris } = result;
    const imports = await Promise.allSettled(uris.map((uri) => media.importPhoto(uri)));
    const photoKeys = imports.flatMap((outcome) =>
      outcome.status === 'fulfilled' ? outcome.value.photoKey : [],
    );
    if (photoKeys.length > 0) onImport(photoKeys);
    if (photoKeys.length < uris.length) {
      showToast({
        message: `${formatCount(uris.length - photoKeys.length, 'photo')} couldn't be added.`,
      });
    }
  });
}
