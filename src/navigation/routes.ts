import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ClosetFilter } from '../domain/closetFilter';
import type { DraftRequest, ModelPreviewFields, OutfitDestination } from '../domain/outfitDraft';

export type PaywallReason =
  | 'itemLimit'
  | 'outfitLimit'
  | 'readOnly'
  | 'removeBackground'
  | 'enhance'
  | 'suggestions'
  | 'modelPreview'
  | 'changePlan'
  | 'settings';

/** The first screen of each tab's stack. */
export type TabScreenParams = {
  Closet: { filter?: ClosetFilter } | undefined;
  Outfits: undefined;
  Collections: undefined;
  Calendar: undefined;
  Insights: undefined;
};

export type TabRouteParams = {
  [Name in keyof TabScreenParams as `${Name}Tab`]:
    NavigatorScreenParams<Pick<TabScreenParams, Name>> | undefined;
};

/** The screens that cover the tab bar. */
export type RootRouteParams = {
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;

  Item: { itemId: string };
  /** With `itemId`, `photoUri` is the unsaved replacement of that item's photo. */
  ItemForm: { photoUri: string } | { itemId: string; photoUri?: string };
  BulkImport: { photoUris: string[] };
  Labels: undefined;
  CatalogRequests: undefined;
  CutoutRepair: { itemId: string };

  Outfit: { outfitId: string };
  OutfitEditor:
    | (DraftRequest & { modelPreview?: ModelPreviewFields; destination?: OutfitDestination })
    | undefined;
  Suggestions: undefined;
  PlanProposal: { collectionId?: string } | undefined;
  ModelPreview: { itemIds: string[]; outfitId?: string };

  Collection: { collectionId: string };
  /** `outfitId` becomes the first member of a new collection. */
  CollectionForm: { collectionId?: string; outfitId?: string } | undefined;

  Settings: undefined;
  SyncStatus: undefined;
  Export: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
  Paywall: { reason: PaywallReason };
};

export type AuthRouteParams = {
  SignIn: undefined;
  SignInCode: { email: string };
};

type RouteParams = RootRouteParams & TabScreenParams & AuthRouteParams;

/** The `route` and `navigation` props of the screen registered as `Name`. */
export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` in every component.
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootRouteParams {}
  }
}
