import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { FetchCertificateScreen } from '../screens/Certificates/FetchCertificateScreen';
import { AddDocumentScreen } from '../screens/DocumentForm/AddDocumentScreen';
import { EditDocumentScreen } from '../screens/DocumentForm/EditDocumentScreen';
import { DocumentScreen } from '../screens/Documents/DocumentScreen';
import { EarlierDocumentsScreen } from '../screens/Documents/EarlierDocumentsScreen';
import { OriginalPdfScreen } from '../screens/Documents/OriginalPdfScreen';
import { AllDocumentsScreen } from '../screens/Garage/AllDocumentsScreen';
import { OfficerModeScreen } from '../screens/OfficerMode/OfficerModeScreen';
import { CreatePassScreen } from '../screens/Passes/CreatePassScreen';
import { PassScreen } from '../screens/Passes/PassScreen';
import { AppearanceScreen } from '../screens/Settings/AppearanceScreen';
import { DisclaimerScreen } from '../screens/Settings/DisclaimerScreen';
import { WidgetScreen } from '../screens/Settings/WidgetScreen';
import { LicenceScreen } from '../screens/Tickets/LicenceScreen';
import { BackupScreen } from '../screens/Transfer/BackupScreen';
import { ExportPackageScreen } from '../screens/Transfer/ExportPackageScreen';
import { ImportPackageScreen } from '../screens/Transfer/ImportPackageScreen';
import { AddVehicleScreen } from '../screens/Vehicles/AddVehicleScreen';
import { EditVehicleScreen } from '../screens/Vehicles/EditVehicleScreen';
import { VehicleDetailScreen } from '../screens/Vehicles/VehicleDetailScreen';
import { TabNavigator } from './TabNavigator';
import { useNavigatorStyle } from './useNavigatorStyle';
import { useRequestedRoutes } from './useRequestedRoutes';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Tabs: TabNavigator,
  AllDocuments: AllDocumentsScreen,
  AddVehicle: AddVehicleScreen,
  EditVehicle: EditVehicleScreen,
  VehicleDetail: VehicleDetailScreen,
  AddDocument: AddDocumentScreen,
  EditDocument: EditDocumentScreen,
  Document: DocumentScreen,
  EarlierDocuments: EarlierDocumentsScreen,
  OriginalPdf: OriginalPdfScreen,
  FetchCertificate: FetchCertificateScreen,
  Licence: LicenceScreen,
  CreatePass: CreatePassScreen,
  Pass: PassScreen,
  ExportPackage: ExportPackageScreen,
  ImportPackage: ImportPackageScreen,
  Backup: BackupScreen,
  Appearance: AppearanceScreen,
  Widget: WidgetScreen,
  Disclaimer: DisclaimerScreen,
};

export function AppNavigator() {
  const navigationRef = useNavigationContainerRef();
  const { theme, screenOptions } = useNavigatorStyle();
  const { initialState, onReady } = useRequestedRoutes(navigationRef);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      onReady={onReady}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
        {/* A pushed screen: a native modal can escape the capture block. */}
        <Stack.Screen
          name="OfficerMode"
          component={OfficerModeScreen}
          options={{ animation: 'none', gestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
