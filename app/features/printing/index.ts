export { LabelsScreen } from './screens/LabelsScreen';
export { usePrintAgreement } from './usePrintAgreement';
