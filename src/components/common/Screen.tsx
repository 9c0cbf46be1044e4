import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useScreenInsets } from '../../hooks/useScreenInsets';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { ScreenFooter } from './ScreenFooter';
import { ToastOverlay } from './ToastOverlay';

interface Props {
  /** The header and the content, without gutters. */
  children: ReactNode;
  /** Actions that stay at the bottom. */
  footer?: ReactNode;
  /** A `FloatingButton` or a `FloatingActionMenu`. */
  floatingAction?: ReactNode;
}

/** The root of every screen: the background, the safe area and the toast. */
export function Screen({ children, footer, floatingAction }: Props): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useScreenInsets();

  return (
    <View style={styles.screen}>
      <View
        style={[
          styles.content,
          { marginTop: top, marginRight: right, marginBottom: bottom, marginLeft: left },
        ]}
      >
        <View style={styles.content}>
          {children}
          <ToastOverlay />
        </View>
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </View>
      {floatingAction}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
