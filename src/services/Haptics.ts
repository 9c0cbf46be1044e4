export type HapticEffect = 'selection' | 'impact' | 'success';

export interface Haptics {
  play(effect: HapticEffect): void;
}
