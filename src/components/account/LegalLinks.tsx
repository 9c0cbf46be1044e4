import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenLegalPage } from '../../hooks/useOpenLegalPage';
import { sizes, spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';
import { Text } from '../common/Text';

const PAGES = [
  { page: 'terms', label: 'Terms of Use' },
  { page: 'privacy', label: 'Privacy Policy' },
] as const;

export function LegalLinks(): ReactElement {
  const openLegalPage = useOpenLegalPage();

  return (
    <View style={styles.links}>
      {PAGES.map(({ page, label }) => (
        <FadingPressable
          key={page}
          role="link"
          onPress={() => openLegalPage(page)}
          style={styles.link}
        >
          <Text variant="caption" color="foregroundMuted" style={styles.label}>
            {label}
          </Text>
        </FadingPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
