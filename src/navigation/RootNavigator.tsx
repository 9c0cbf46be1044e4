import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { usePurchaseUpdates } from '../hooks/usePurchaseUpdates';
import { CreditsScreen } from '../screens/account/CreditsScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { ExportScreen } from '../screens/account/ExportScreen';
import { PaywallScreen } from '../screens/account/PaywallScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { SyncStatusScreen } from '../screens/account/SyncStatusScreen';
import { PlanProposalScreen } from '../screens/calendar/PlanProposalScreen';
import { BulkImportScreen } from '../screens/closet/BulkImportScreen';
import { CatalogRequestsScreen } from '../screens/closet/CatalogRequestsScreen';
import { CutoutRepairScreen } from '../screens/closet/CutoutRepairScreen';
import { ItemFormScreen } from '../screens/closet/ItemFormScreen';
import { ItemScreen } from '../screens/closet/ItemScreen';
import { LabelsScreen } from '../screens/closet/LabelsScreen';
import { CollectionFormScreen } from '../screens/collections/CollectionFormScreen';
import { CollectionScreen } from '../screens/collections/CollectionScreen';
import { ModelPreviewScreen } from '../screens/outfits/ModelPreviewScreen';
import { OutfitEditorScreen } from '../screens/outfits/OutfitEditorScreen';
import { OutfitScreen } from '../screens/outfits/OutfitScreen';
import { SuggestionsScreen } from '../screens/outfits/SuggestionsScreen';
import type { RootRouteParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRouteParams>();

export function RootNavigator(): ReactElement {
  usePurchaseUpdates();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Item" component={ItemScreen} />
      <Stack.Screen name="Labels" component={LabelsScreen} />
      <Stack.Screen name="CatalogRequests" component={CatalogRequestsScreen} />
      <Stack.Screen name="Outfit" component={OutfitScreen} />
      <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
      <Stack.Screen name="Collection" component={CollectionScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />

      <Stack.Group
        screenOptions={{ presentation: 'fullScreenModal' }}
        // iOS detaches the root view below such a modal, so the root provider misses a rotation.
        screenLayout={({ children }) => <SafeAreaProvider>{children}</SafeAreaProvider>}
      >
        <Stack.Screen name="ItemForm" component={ItemFormScreen} />
        <Stack.Screen name="BulkImport" component={BulkImportScreen} />
        <Stack.Screen name="CutoutRepair" component={CutoutRepairScreen} />
        <Stack.Screen name="OutfitEditor" component={OutfitEditorScreen} />
        <Stack.Screen name="ModelPreview" component={ModelPreviewScreen} />
        <Stack.Screen name="PlanProposal" component={PlanProposalScreen} />
        <Stack.Screen name="CollectionForm" component={CollectionFormScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
