import type { ReactElement } from 'react';

import type { PhotoPermission } from '../../hooks/usePhotoPermission';
import { PermissionDenied } from '../common/PermissionDenied';
import { Sheet } from '../common/Sheet';

interface Props {
  permission: PhotoPermission;
  /** Offered when only the camera is denied. */
  onOpenLibrary: () => void;
}

export function PhotoPermissionSheet({
  permission: { sheet, deniedName },
  onOpenLibrary,
}: Props): ReactElement {
  const libraryAlternative = {
    label: 'Choose from library',
    onPress: () => sheet.closeThen(onOpenLibrary),
  };

  return (
    <Sheet controller={sheet} title="Add a photo">
      <PermissionDenied
        permission={deniedName}
        alternative={deniedName === 'camera' ? libraryAlternative : undefined}
      />
    </Sheet>
  );
}
