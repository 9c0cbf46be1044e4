import type { ReactElement } from 'react';

import { Illustration } from '../illustrations/Illustration';
import { EmptyState } from './EmptyState';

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
      illustration={<Illustration variant="error" />}
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
