import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ArchiveCaseScreen, ArchiveScreen } from '@app/features/archive';
import { HandoffScreen } from '@app/features/handoff';
import { HoldsScreen } from '@app/features/holds';
import {
  CaseEditorScreen,
  CaseScreen,
  InventoryScreen,
} from '@app/features/inventory';
import { IntakeScreen, JourneysScreen } from '@app/features/journeys';
import { MatcherScreen } from '@app/features/matching';
import { LabelsScreen } from '@app/features/printing';
import {
  ChangeDatesScreen,
  ClosedRentalScreen,
  RentalScreen,
} from '@app/features/rentals';
import { ReturnScreen } from '@app/features/returns';
import { SettingsScreen } from '@app/features/settings';
import { ImportScreen } from '@app/features/spreadsheets';

import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function Navigator({ dark }: { dark: boolean }) {
  return (
    <NavigationContainer
      theme={dark ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Journeys" component={JourneysScreen} />
        <Stack.Screen name="Intake" component={IntakeScreen} />
        <Stack.Screen name="Matcher" component={MatcherScreen} />
        <Stack.Screen name="Rental" component={RentalScreen} />
        <Stack.Screen name="ChangeDates" component={ChangeDatesScreen} />
        <Stack.Screen name="Handoff" component={HandoffScreen} />
        <Stack.Screen name="Return" component={ReturnScreen} />
        <Stack.Screen name="Archive" component={ArchiveScreen} />
        <Stack.Screen name="ArchiveCase" component={ArchiveCaseScreen} />
        <Stack.Screen name="ClosedRental" component={ClosedRentalScreen} />
        <Stack.Screen name="Inventory" component={InventoryScreen} />
        <Stack.Screen name="Case" component={CaseScreen} />
        <Stack.Screen name="CaseEditor" component={CaseEditorScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Labels" component={LabelsScreen} />
        <Stack.Screen name="Holds" component={HoldsScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
