import { trigger } from 'react-native-haptic-feedback';

import type { Services } from '@app/services/Services';

export const haptic: Services['haptic'] = kind =>
  trigger(kind === 'success' ? 'notificationSuccess' : 'notificationError');
