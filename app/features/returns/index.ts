export { ReturnScreen } from './screens/ReturnScreen';
