import { LinkRow } from '@app/components/Row';

export interface OtherWaysProps {
  onChoosePhoto: () => unknown;
  onEnterManually: () => void;
  disabled?: boolean;
}

/** The ways to a tag that need no camera. */
export function OtherWays({
  onChoosePhoto,
  onEnterManually,
  disabled,
}: OtherWaysProps) {
  return (
    <>
      <LinkRow
        icon="image-outline"
        title="Choose from library"
        onPress={onChoosePhoto}
        disabled={disabled}
      />
      <LinkRow
        icon="keyboard-outline"
        title="Enter tag manually"
        onPress={onEnterManually}
        disabled={disabled}
      />
    </>
  );
}
