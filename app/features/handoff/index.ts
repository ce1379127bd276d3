export { HandoffScreen } from './screens/HandoffScreen';
