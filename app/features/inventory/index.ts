export { CaseEditorScreen } from './screens/CaseEditorScreen';
export { CaseScreen } from './screens/CaseScreen';
export { InventoryScreen } from './screens/InventoryScreen';
