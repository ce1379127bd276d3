import { useNavigation } from '@react-navigation/native';

import { IconButton } from './Button';
import { Frame, type FrameProps } from './Frame';
import { DiscardGuard } from './overlays/DiscardGuard';

interface Props extends FrameProps {
  /** While true, leaving asks first. */
  hasUnsavedChanges?: boolean;
}

/** The frame of a screen in the stack, with its way back. */
export function Screen({
  hasUnsavedChanges = false,
  children,
  ...frame
}: Props) {
  const navigation = useNavigation();
  return (
    <Frame
      lead={
        <IconButton
          label="Back"
          icon="chevron-left"
          onPress={() => navigation.goBack()}
        />
      }
      {...frame}
    >
      {children}
      <DiscardGuard when={hasUnsavedChanges} />
    </Frame>
  );
}
