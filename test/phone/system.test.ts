import './nativeModules';

import { NativeModules, Platform } from 'react-native';

import { excludeRecordsFromBackup } from '../../phone/excludeRecordsFromBackup';
import { haptic } from '../../phone/haptic';
import { newId } from '../../phone/newId';

const { ReactNativeFs, RNHapticFeedback } = NativeModules;

it("makes an id from the system's random bytes", () => {
  jest
    .spyOn(crypto, 'getRandomValues')
    .mockImplementationOnce(bytes => bytes.fill(0xff));

  expect(newId()).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
  expect(newId()).not.toBe(newId());
});

it.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
])('plays %s as %s, unless haptics are switched off', (kind, effect) => {
  haptic(kind);

  expect(RNHapticFeedback.trigger).toHaveBeenCalledWith(
    effect,
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});

it("flags the records' folder on iOS alone", async () => {
  await excludeRecordsFromBackup();

  const flagged = [
    expect.stringMatching(/\/Library\/Application Support$/),
    { NSURLIsExcludedFromBackupKey: true },
  ];
  expect(ReactNativeFs.mkdir.mock.calls).toEqual(
    Platform.select({ ios: [flagged], android: [] }),
  );
});
