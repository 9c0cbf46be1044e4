import { useEffect, useRef } from 'react';
import { Platform, View, type ModalProps } from 'react-native';

/** Unlike React Native's own mock, it calls `onDismiss` on iOS as the native modal does. */
export function FakeModal({ visible = true, onDismiss, children }: ModalProps) {
  const wasVisible = useRef(visible);

  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisible.current && !visible) onDismiss?.();
    wasVisible.current = visible;
  }, [visible, onDismiss]);

  return visible ? <View role="dialog">{children}</View> : null;
}
