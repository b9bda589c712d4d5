import {useIsFocused, useNavigation} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useCallback, type ReactElement} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {OverlayHost} from '../components/ui';
import {AlignmentScreen} from '../screens/alignment/AlignmentScreen';
import {EnterCodeScreen} from '../screens/auth/EnterCodeScreen';
import {RequestCodeScreen} from '../screens/auth/RequestCodeScreen';
import {SignInLinkScreen} from '../screens/auth/SignInLinkScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {CatalogEditorScreen} from '../screens/catalogs/CatalogEditorScreen';
import {CatalogImportScreen} from '../screens/catalogs/CatalogImportScreen';
import {NewDeliverableScreen} from '../screens/deliverables/NewDeliverableScreen';
import {ProjectHomeScreen} from '../screens/projectHome/ProjectHomeScreen';
import {ProjectFormScreen} from '../screens/projects/ProjectFormScreen';
import {ProjectListScreen} from '../screens/projects/ProjectListScreen';
import {RecordConflictScreen} from '../screens/recordConflict/RecordConflictScreen';
import {RecordDetailScreen} from '../screens/recordDetail/RecordDetailScreen';
import {RecordFormScreen} from '../screens/recordForm/RecordFormScreen';
import {ReportSettingsScreen} from '../screens/reportSettings/ReportSettingsScreen';
import {DataDeletionScreen} from '../screens/settings/DataDeletionScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {SyncQueueScreen} from '../screens/sync/SyncQueueScreen';
import {TemplateEditorScreen} from '../screens/templateEditor/TemplateEditorScreen';
import type {RootStackParamList} from '../types/navigation';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // iOS 26 goes back on a swipe that starts anywhere, which competes with panning a map.
  fullScreenGestureEnabled: false,
};

export function RootNavigator({isSignedIn}: {isSignedIn: boolean}): ReactElement {
  // Reduce Motion alone does not stop the slide of an iOS navigation controller.
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator
      screenOptions={{...SCREEN_OPTIONS, animation}}
      screenLayout={renderScreenLayout}
    >
      {isSignedIn ? (
        <>
          <Stack.Screen name="ProjectList" component={ProjectListScreen} />
          <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
          <Stack.Screen name="ProjectHome" component={ProjectHomeScreen} />
          <Stack.Screen name="RecordForm" component={RecordFormScreen} />
          <Stack.Screen name="RecordDetail" component={RecordDetailScreen} />
          <Stack.Screen name="RecordConflict" component={RecordConflictScreen} />
          <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
          <Stack.Screen name="CatalogEditor" component={CatalogEditorScreen} />
          <Stack.Screen name="CatalogImport" component={CatalogImportScreen} />
          <Stack.Screen name="NewDeliverable" component={NewDeliverableScreen} />
          <Stack.Screen name="Alignment" component={AlignmentScreen} />
          <Stack.Screen name="ReportSettings" component={ReportSettingsScreen} />
          <Stack.Screen name="SyncQueue" component={SyncQueueScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
        </>
      ) : (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="RequestCode" component={RequestCodeScreen} />
          <Stack.Screen name="EnterCode" component={EnterCodeScreen} />
          <Stack.Screen name="SignInLink" component={SignInLinkScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

function renderScreenLayout({children}: {children: ReactElement}): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>;
}

/** Each screen hosts its own sheets and dialogs, so they stay with it when another is pushed. */
function ScreenLayout({children}: {children: ReactElement}): ReactElement {
  const navigation = useNavigation();
  // The iOS back swipe would close the screen under an overlay, and discard the overlay's input.
  const updateBackSwipe = useCallback(
    (hasOpenOverlay: boolean) => navigation.setOptions({gestureEnabled: !hasOpenOverlay}),
    [navigation],
  );
  return (
    <OverlayHost isFocused={useIsFocused()} onOpenChange={updateBackSwipe}>
      {children}
    </OverlayHost>
  );
}
