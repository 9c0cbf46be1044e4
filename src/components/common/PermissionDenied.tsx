import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface Props {
  permission: keyof typeof EXPLANATIONS;
  /** A way to continue without the permission. */
  alternative?: { label: string; onPress: () => void };
}

const EXPLANATIONS = {
  camera: {
    icon: 'camera-off-outline',
    title: 'Camera access is off',
    message: 'Allow Pleat to use the camera in Settings to photograph your clothes.',
  },
  photos: {
    icon: 'image-off-outline',
    title: 'Photo access is off',
    message: 'Allow Pleat to use your photos in Settings to add them from your library.',
  },
  location: {
    icon: 'map-marker-off-outline',
    title: 'Location access is off',
    message: 'Allow Pleat to use your location in Settings to see the weather where you are.',
  },
} satisfies Record<string, { icon: IconName; title: string; message: string }>;

export function PermissionDenied({ permission, alternative }: Props): ReactElement {
  const { systemSettings } = useServices();
  const { icon, title, message } = EXPLANATIONS[permission];

  return (
    <EmptyState
      illustration={<IconCircle name={icon} size={80} />}
      title={title}
      message={message}
      action={{ label: 'Open settings', onPress: () => systemSettings.open() }}
      secondaryAction={alternative}
    />
  );
}
