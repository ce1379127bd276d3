import { AppRegistry } from 'react-native';

import { name } from './app.json';
import { excludeRecordsFromBackup } from './phone/excludeRecordsFromBackup';
import { discardLeftovers } from './phone/files/temporary';
import { PhoneApp } from './phone/PhoneApp';

// Neither is worth keeping the counter shut for, and the next launch tries again.
excludeRecordsFromBackup().catch(console.error);
discardLeftovers().catch(console.error);

AppRegistry.registerComponent(name, () => PhoneApp);
