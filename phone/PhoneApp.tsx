import BootSplash from 'react-native-bootsplash';

import { App } from '@app/App';

import { phoneServices } from './services';

const hideSplash = () => void BootSplash.hide({ fade: true });

export function PhoneApp() {
  return <App services={phoneServices} onReady={hideSplash} />;
}
