import type { ImageProps } from 'expo-image';

import type { ModelChoice } from '../domain/modelPreview';

interface FigureOption {
  label: string;
  /** Tinted with the tone at run time. */
  silhouette: ImageProps['source'];
  shading: ImageProps['source'];
}

export const FIGURE_OPTIONS: Record<ModelChoice['figure'], FigureOption> = {
  feminineSmall: {
    label: 'Feminine S',
    silhouette: require('../../assets/figures/feminineSmall.silhouette.webp'),
    shading: require('../../assets/figures/feminineSmall.shading.webp'),
  },
  feminineMedium: {
    label: 'Feminine M',
    silhouette: require('../../assets/figures/feminineMedium.silhouette.webp'),
    shading: require('../../assets/figures/feminineMedium.shading.webp'),
  },
  feminineLarge: {
    label: 'Feminine L',
    silhouette: require('../../assets/figures/feminineLarge.silhouette.webp'),
    shading: require('../../assets/figures/feminineLarge.shading.webp'),
  },
  masculineSmall: {
    label: 'Masculine S',
    silhouette: require('../../assets/figures/masculineSmall.silhouette.webp'),
    shading: require('../../assets/figures/masculineSmall.shading.webp'),
  },
  masculineMedium: {
    label: 'Masculine M',
    silhouette: require('../../assets/figures/masculineMedium.silhouette.webp'),
    shading: require('../../assets/figures/masculineMedium.shading.webp'),
  },
  masculineLarge: {
    label: 'Masculine L',
    silhouette: require('../../assets/figures/masculineLarge.silhouette.webp'),
    shading: require('../../assets/figures/masculineLarge.shading.webp'),
  },
};

export const TONE_LABELS: Record<ModelChoice['tone'], string> = {
  ivory: 'Ivory',
  sand: 'Sand',
  caramel: 'Caramel',
  chestnut: 'Chestnut',
  ebony: 'Ebony',
};
