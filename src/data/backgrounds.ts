import type { Background } from '../domain/entities';
import { DEFAULT_BACKGROUND } from '../domain/outfitDraft';

export interface BackgroundOption {
  label: string;
  background: Background;
}

export const SOLID_BACKGROUNDS: BackgroundOption[] = [
  { label: 'Linen', background: DEFAULT_BACKGROUND },
  ...Object.entries({
    White: '#ffffff',
    Butter: '#ffe9b1',
    Blush: '#f5dfd8',
    Sage: '#e0e9d8',
    Mist: '#dde6f0',
    Lilac: '#e7def0',
    Sand: '#dcc9a8',
    Clay: '#c98f6f',
    Moss: '#6f8065',
    Ink: '#34405a',
    Charcoal: '#2e2c29',
  }).map(([label, value]): BackgroundOption => ({ label, background: { type: 'color', value } })),
];

export const GRADIENT_BACKGROUNDS = Object.entries({
  Sunrise: '#fff3d6,#f0ded6',
  Peach: '#fde8d7,#f3bfae',
  Meadow: '#f4f3df,#c9dcc0',
  Sky: '#cfe1f3,#f6f4ee',
  Dusk: '#dcd6ee,#f7dfd9',
  Night: '#2f3a56,#8a7f98',
}).map(([label, value]): BackgroundOption => ({ label, background: { type: 'gradient', value } }));
