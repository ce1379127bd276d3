export { SettlementRows } from './components/SettlementRows';
export { HandoffNotice } from './components/HandoffNotice';
export { LOST_CASE_ACTION, LostCaseDialog } from './components/LostCaseDialog';
export { RentalRow } from './components/RentalRow';
export { TripDatesGroup } from './components/TripDatesGroup';
export { ChangeDatesScreen } from './screens/ChangeDatesScreen';
export { ClosedRentalScreen } from './screens/ClosedRentalScreen';
export { RentalScreen } from './screens/RentalScreen';
export { withBooking } from './withBooking';
