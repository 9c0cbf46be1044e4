import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { AppError } from './AppError';

interface Props {
  children: ReactNode;
}

/** Replaces a tree that threw while rendering with a message whose Retry mounts it again. */
export function CrashBoundary({ children }: Props): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashMessage}>{children}</ErrorBoundary>;
}

function CrashMessage({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <AppError
      message="Pleat ran into a problem. Everything you saved is safe."
      onRetry={() => resetErrorBoundary()}
    />
  );
}
