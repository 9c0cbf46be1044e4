import type { Entitlement } from '../../domain/entities';
import type { PaywallReason } from '../../navigation/routes';

const GENERAL_REASON = 'Get more from the clothes you own.';

/** Tells the user why the paywall opened. The limits are unknown before the first sync. */
export function describeReason(
  reason: PaywallReason,
  entitlement: Entitlement | undefined,
): string {
  switch (reason) {
    case 'itemLimit':
      return entitlement
        ? `You have filled all ${entitlement.freeItemLimit} free spots.`
        : GENERAL_REASON;
    case 'outfitLimit':
      return entitlement
        ? `You have made all ${entitlement.freeOutfitLimit} free outfits.`
        : GENERAL_REASON;
    case 'readOnly':
      return 'Subscribe again to edit everything in your closet.';
    case 'removeBackground':
      return 'Background removal comes with Plus.';
    case 'enhance':
      return 'Photo enhancement comes with Plus.';
    case 'suggestions':
      return 'Outfit suggestions come with Plus.';
    case 'modelPreview':
      return 'Model previews come with Plus.';
    case 'changePlan':
      return 'Both plans include everything.';
    case 'settings':
      return GENERAL_REASON;
  }
}
