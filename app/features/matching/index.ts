export { MatcherScreen } from './screens/MatcherScreen';
