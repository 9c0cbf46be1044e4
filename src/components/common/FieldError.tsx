import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

interface Props {
  message: string;
}

export function FieldError({ message }: Props): ReactElement {
  useEffect(() => {
    // iOS has no live regions, so the alert role alone would stay silent there.
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" variant="detail" color="danger">
      {message}
    </Text>
  );
}
