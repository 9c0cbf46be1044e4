import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import type { Outfit } from '../../domain/entities';
import { getDisplayHost } from '../../domain/shoppingUrl';
import { useAction } from '../../hooks/useAction';
import { useSheet } from '../../hooks/useSheet';
import { sizes, spacing } from '../../styles/layout';
import { FadingPressable } from '../common/FadingPressable';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { IconCircle } from '../common/IconCircle';
import { Text } from '../common/Text';
import { ShoppingLinkSheet, type LinkFields } from './ShoppingLinkSheet';

interface Props {
  link: Outfit['shoppingLinks'][number];
  /** Undefined makes the row read-only. */
  editing?: { onChange: (fields: LinkFields) => void; onRemove: () => void };
}

export function ShoppingLinkRow({ link, editing }: Props): ReactElement {
  const { links } = useServices();
  const openLink = useAction(() => links.openUrl(link.url));
  const editSheet = useSheet();
  const host = getDisplayHost(link.url);
  const title = link.title ?? host;

  return (
    <View style={styles.row}>
      <FadingPressable
        role="link"
        aria-label={title}
        accessibilityHint={`Opens ${host}`}
        onPress={() => openLink.run()}
        style={[styles.row, styles.link]}
      >
        <IconCircle name="shopping-outline" />
        <View style={styles.texts}>
          <Text numberOfLines={2}>{title}</Text>
          <Text variant="caption" color="foregroundMuted" numberOfLines={1}>
            {link.title ? host : link.url}
          </Text>
        </View>
        {!editing && <Icon name="open-in-new" size={20} color="foregroundMuted" />}
      </FadingPressable>
      {editing && (
        <>
          <IconButton
            icon="pencil-outline"
            iconSize={20}
            color="foregroundMuted"
            label={`Edit ${title}`}
            onPress={editSheet.open}
          />
          <IconButton
            icon="trash-can-outline"
            iconSize={20}
            color="foregroundMuted"
            label={`Remove ${title}`}
            onPress={editing.onRemove}
          />
          <ShoppingLinkSheet controller={editSheet} link={link} onSubmit={editing.onChange} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, gap: spacing.md, minHeight: sizes.control },
  texts: { flex: 1 },
});
