import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Code, distinctCodes } from '@domain/tags';
import { Icon } from '@app/components/Icon';
import { Notice } from '@app/components/Notice';
import { Tappable } from '@app/components/Tappable';
import { Text } from '@app/components/Text';
import { useIsForeground } from '@app/hooks/useIsForeground';
import type { Shutter } from '@app/services/scanning';
import { useServices } from '@app/services/Services';
import { layout, MARGIN, RADIUS } from '@app/theme/metrics';
import { DARK } from '@app/theme/palette';

import { createSightings } from '../createSightings';

export interface ViewfinderProps {
  prompt: string;
  hasAccess: boolean;
  /** False while a dialog covers the picture, which stops the camera. */
  isListening: boolean;
  /** A code that stays in view is reported once. */
  onCodes: (codes: Code[]) => void;
  onShutter: (takePicture: Shutter['takePicture']) => void;
}

export function Viewfinder({
  prompt,
  hasAccess,
  isListening,
  onCodes,
  onShutter,
}: ViewfinderProps) {
  const { camera, now } = useServices();
  const isActive = useIsForeground() && isListening;
  const shutter = useRef<Shutter>(null);
  const [hasNews] = useState(createSightings);
  const [feed, setFeed] = useState<
    'starting' | 'failed' | { hasTorch: boolean }
  >('starting');
  const [torch, setTorch] = useState(false);

  if (!hasAccess || feed === 'failed') {
    return (
      <View style={[layout.fill, layout.column]}>
        <View style={[layout.fill, layout.centred]}>
          <Icon name="camera-off-outline" size={56} />
        </View>
        {hasAccess && (
          <Notice
            tone="amber"
            message="The camera is not available. Choose a photo, or enter the tag manually."
            actions={[
              { label: 'Try again', onPress: () => setFeed('starting') },
            ]}
          />
        )}
      </View>
    );
  }

  return (
    <View style={styles.picture}>
      <View style={StyleSheet.absoluteFill}>
        <camera.Feed
          ref={shutter}
          active={isActive}
          torch={torch}
          onStarted={setFeed}
          onError={() => setFeed('failed')}
          onCodes={seen => {
            const codes = distinctCodes(seen);
            if (hasNews(codes, now().getTime()) && isActive) onCodes(codes);
          }}
        />
      </View>
      <Text variant="label" centred style={styles.prompt}>
        {prompt}
      </Text>
      {/* Android finds a Data Matrix only where it crosses the centre of the picture. */}
      <View style={[layout.centred, styles.sights]}>
        <Icon name="plus" size={28} colour="accent" />
      </View>
      <View style={[layout.centred, styles.controls]}>
        <Tappable
          aria-label="Take photo"
          disabled={feed === 'starting'}
          onPress={() =>
            shutter.current && onShutter(shutter.current.takePicture)
          }
          style={styles.shutter}
        />
        {feed !== 'starting' && feed.hasTorch && (
          <Tappable
            role="switch"
            aria-label="Torch"
            aria-checked={torch}
            onPress={() => setTorch(!torch)}
            style={[layout.centred, styles.torch]}
          >
            <Icon
              name={torch ? 'flashlight' : 'flashlight-off'}
              colour={torch ? 'amber' : 'text'}
            />
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  prompt: {
    position: 'absolute',
    top: MARGIN,
    maxWidth: '90%',
    paddingVertical: 8,
    paddingHorizontal: 14,
    borderRadius: RADIUS,
    backgroundColor: DARK.card,
  },
  sights: {
    width: '72%',
    maxWidth: 360,
    height: '44%',
    maxHeight: 300,
    borderRadius: 24,
    borderWidth: 3,
    borderColor: DARK.accent,
  },
  controls: { position: 'absolute', bottom: MARGIN, width: 256 },
  shutter: {
    width: 72,
    height: 72,
    borderRadius: 36,
    borderWidth: 5,
    borderColor: DARK.separator,
    backgroundColor: DARK.text,
  },
  torch: {
    position: 'absolute',
    right: 0,
    width: 52,
    height: 52,
    borderRadius: 26,
    backgroundColor: DARK.card,
  },
});
