export { EraseGroup } from './components/EraseGroup';
export { CrashScreen } from './screens/CrashScreen';
export { UnreadableScreen } from './screens/UnreadableScreen';
