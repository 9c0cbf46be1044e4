import { useState } from 'react';

import { useSheet, type SheetController } from './useSheet';

type PermissionName = 'camera' | 'photos';

/** The state of a `PhotoPermissionSheet`. */
export interface PhotoPermission {
  sheet: SheetController;
  deniedName: PermissionName;
  explainDenial: (name: PermissionName) => void;
}

export function usePhotoPermission(): PhotoPermission {
  const sheet = useSheet();
  const [deniedName, setDeniedName] = useState<PermissionName>('camera');

  function explainDenial(name: PermissionName): void {
    setDeniedName(name);
    sheet.open();
  }

  return { sheet, deniedName, explainDenial };
}
