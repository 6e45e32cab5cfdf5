import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useStore } from 'zustand';
import { ScreenTapGuard } from '../components/base';
import { CallSheets } from '../components/calls';
import { PALETTES } from '../constants/palette';
import { useClientSession } from '../context/clientSession';
import { useNoticeToasts } from '../hooks/useNoticeToasts';
import { usePalette } from '../hooks/usePalette';
import { AboutScreen } from '../screens/AboutScreen';
import { BlockedPeopleScreen } from '../screens/BlockedPeopleScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { FindGroupsScreen } from '../screens/FindGroupsScreen';
import { GroupFormScreen } from '../screens/GroupFormScreen';
import { GroupMutesScreen } from '../screens/GroupMutesScreen';
import { InvitePickerScreen } from '../screens/InvitePickerScreen';
import { JoinByCodeScreen } from '../screens/JoinByCodeScreen';
import { LicensesScreen } from '../screens/LicensesScreen';
import { MapTalkScreen } from '../screens/MapTalkScreen';
import { MemberListScreen } from '../screens/MemberListScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';
import { SavedVoicesScreen } from '../screens/SavedVoicesScreen';
import { SignedInPhonesScreen } from '../screens/SignedInPhonesScreen';
import { TalkScreen } from '../screens/TalkScreen';
import { ViewerScreen } from '../screens/ViewerScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Every signed-in screen. Until the profile is complete, its setup is the only one. */
export function Navigator() {
  const hasProfile = useStore(
    useClientSession().profile.state,
    (account) => account.profileComplete,
  );
  const palette = usePalette();
  useNoticeToasts();

  const theme = {
    ...DefaultTheme,
    dark: palette === PALETTES.dark,
    colors: {
      ...DefaultTheme.colors,
      background: palette.surfaceBase,
      card: palette.surfaceHeader,
    },
  };
  return (
    <NavigationContainer theme={theme}>
      <ScreenTapGuard>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {hasProfile ? (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="TalkOverForm" component={TalkScreen} />
              <Stack.Screen
                name="Chat"
                component={ChatScreen}
                getId={({ params }) => params.conversationId}
              />
              <Stack.Screen
                name="MapTalk"
                component={MapTalkScreen}
                getId={({ params }) => params.conversationId}
              />
              <Stack.Screen name="FindGroups" component={FindGroupsScreen} />
              <Stack.Screen name="JoinByCode" component={JoinByCodeScreen} />
              <Stack.Screen name="GroupForm" component={GroupFormScreen} />
              <Stack.Screen name="InvitePicker" component={InvitePickerScreen} />
              <Stack.Screen name="Members" component={MemberListScreen} />
              <Stack.Screen name="Profile" component={ProfileScreen} />
              <Stack.Screen name="GroupMutes" component={GroupMutesScreen} />
              <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
              <Stack.Screen name="SavedVoices" component={SavedVoicesScreen} />
              <Stack.Screen name="SignedInPhones" component={SignedInPhonesScreen} />
              <Stack.Screen name="About" component={AboutScreen} />
              <Stack.Screen name="Licenses" component={LicensesScreen} />
              <Stack.Screen name="Viewer" component={ViewerScreen} />
            </>
          ) : (
            <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
          )}
        </Stack.Navigator>
      </ScreenTapGuard>
      <CallSheets />
    </NavigationContainer>
  );
}
