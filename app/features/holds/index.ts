export { HoldRow } from './components/HoldRow';
export { PlaceHoldDialog } from './components/PlaceHoldDialog';
export { HoldsScreen } from './screens/HoldsScreen';
