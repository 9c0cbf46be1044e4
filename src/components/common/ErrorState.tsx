import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { IconCircle } from './IconCircle';

interface Props {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'Something went wrong',
  message,
  onRetry,
}: Props): ReactElement {
  return (
    <EmptyState
      illustration={<IconCircle name="alert-circle-outline" size={80} />}
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
