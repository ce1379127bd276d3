export { ImportScreen } from './screens/ImportScreen';
export { useExports } from './useExports';
