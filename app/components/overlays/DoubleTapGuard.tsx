import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Intercepts touches on its parent for a moment after it mounts, so that the
 * second tap of a double tap can't press a control that the first tap revealed.
 */
export function DoubleTapGuard() {
  const [isActive, setActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
