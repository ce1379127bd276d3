import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ArchiveQuery, RentalLocator } from '@domain/archive';
import type { Id } from '@domain/fields';
import type { TagReading } from '@domain/tags';

export type Routes = {
  Journeys: undefined;
  Intake: { rentalId: Id } | undefined;
  Matcher: { rentalId: Id };
  Rental: { rentalId: Id };
  ChangeDates: { rentalId: Id };
  Handoff: { rentalId: Id };
  /** A reading from the home screen's scanner completes step 1. */
  Return: { rentalId: Id; reading?: TagReading };
  Archive: ArchiveQuery | undefined;
  ArchiveCase: { caseId?: Id };
  ClosedRental: RentalLocator;
  Inventory: undefined;
  Case: { caseId: Id };
  /** Edits `caseId`, or starts a new case from a copy or a scanned tag. */
  CaseEditor: { caseId?: Id; copyOf?: Id; tag?: string } | undefined;
  Import: undefined;
  Labels: { caseIds: Id[] };
  Holds: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

export const useStack = () =>
  useNavigation<NativeStackNavigationProp<Routes>>();
