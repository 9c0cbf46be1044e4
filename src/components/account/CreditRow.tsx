import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import type { Credit } from '../../data/credits';
import { useAction } from '../../hooks/useAction';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface Props {
  credit: Credit;
}

export function CreditRow({ credit }: Props): ReactElement {
  const styles = useStyles();
  const { links } = useServices();
  const openSource = useAction(() => links.openUrl(credit.url));

  return (
    <FadingPressable role="link" onPress={() => openSource.run()} style={styles.row}>
      <View style={styles.texts}>
        <Text>{credit.title}</Text>
        <Text variant="detail" color="foregroundMuted">
          {credit.description}
        </Text>
      </View>
      <Icon name="open-in-new" size={18} color="foregroundMuted" />
    </FadingPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1 },
}));
