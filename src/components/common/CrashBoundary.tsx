import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { ErrorState } from './ErrorState';

interface Props {
  children: ReactNode;
}

/** Replaces a tree that threw while rendering with a message whose Retry mounts it again. */
export function CrashBoundary({ children }: Props): ReactElement {
  return <ErrorBoundary FallbackComponent={CrashMessage}>{children}</ErrorBoundary>;
}

function CrashMessage({ resetErrorBoundary }: FallbackProps): ReactElement {
  const styles = useStyles();

  return (
    <SafeAreaView style={styles.screen}>
      <ErrorState
        message="Pleat ran into a problem. Everything you saved is safe."
        onRetry={() => resetErrorBoundary()}
      />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
