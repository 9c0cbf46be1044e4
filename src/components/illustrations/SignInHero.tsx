import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { flatLayColors } from '../../styles/colors';
import { FLOATING_SHADOW, radii, spacing } from '../../styles/layout';

interface Props {
  height?: number;
}

const CARD_ASPECT_RATIO = 3 / 4;
/** The rest of the height is room for the shadow. */
const CARD_HEIGHT_FRACTION = 0.88;

// From back to front. `offset` is a fraction of the card's width.
const CARDS = [
  {
    source: require('../../../assets/hero-left.webp'),
    color: flatLayColors.sage,
    offset: -0.56,
    rotate: '-8deg',
    scale: 0.82,
  },
  {
    source: require('../../../assets/hero-right.webp'),
    color: flatLayColors.blue,
    offset: 0.56,
    rotate: '8deg',
    scale: 0.82,
  },
  {
    source: require('../../../assets/hero-center.webp'),
    color: flatLayColors.yellow,
    offset: 0,
    rotate: '0deg',
    scale: 1,
  },
];

/** Three fanned outfit cards, about 1.4 times as wide as `height`. */
export function SignInHero({ height = 270 }: Props): ReactElement {
  const cardHeight = height * CARD_HEIGHT_FRACTION;
  const cardWidth = cardHeight * CARD_ASPECT_RATIO;

  return (
    <View aria-hidden style={[styles.container, { height }]}>
      {CARDS.map(({ source, color, offset, rotate, scale }) => (
        <View
          key={color}
          style={[
            styles.card,
            offset === 0 && styles.frontCard,
            {
              width: cardWidth,
              height: cardHeight,
              backgroundColor: color,
              transform: [{ translateX: offset * cardWidth }, { rotate }, { scale }],
            },
          ]}
        >
          <Image source={source} contentFit="contain" style={styles.picture} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  card: { position: 'absolute', borderRadius: radii.lg, padding: spacing.xs },
  frontCard: { boxShadow: FLOATING_SHADOW },
  picture: { flex: 1 },
});
