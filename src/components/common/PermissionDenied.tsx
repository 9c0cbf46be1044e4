import type { ReactElement } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { Illustration } from '../illustrations/Illustration';
import { EmptyState } from './EmptyState';

interface Props {
  permission: keyof typeof EXPLANATIONS;
  /** A way to continue without the permission. */
  alternative?: { label: string; onPress: () => void };
}

const EXPLANATIONS = {
  camera: {
    variant: 'camera',
    title: 'Camera access is off',
    message: 'Allow Pleat to use the camera in Settings to photograph your clothes.',
  },
  photos: {
    variant: 'inspiration',
    title: 'Photo access is off',
    message: 'Allow Pleat to use your photos in Settings to add them from your library.',
  },
} as const;

export function PermissionDenied({ permission, alternative }: Props): ReactElement {
  const { systemSettings } = useServices();
  const { variant, title, message } = EXPLANATIONS[permission];

  return (
    <EmptyState
      illustration={<Illustration variant={variant} />}
      title={title}
      message={message}
      action={{ label: 'Open settings', onPress: () => systemSettings.open() }}
      secondaryAction={alternative}
    />
  );
}
