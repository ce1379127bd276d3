export { IntakeScreen } from './screens/IntakeScreen';
export { JourneysScreen } from './screens/JourneysScreen';
