import type { Collection } from '../domain/entities';

export const COLLECTION_TYPE_OPTIONS = {
  trip: { label: 'Trip', icon: 'airplane' },
  season: { label: 'Season', icon: 'leaf' },
  capsule: { label: 'Capsule', icon: 'hanger' },
  other: { label: 'Other', icon: 'bookmark-outline' },
} as const satisfies Record<Collection['type'], { label: string; icon: string }>;
