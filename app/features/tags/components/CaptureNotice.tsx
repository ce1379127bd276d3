import { Notice } from '@app/components/Notice';
import { useServices } from '@app/services/Services';

/** Why the last try gave no usable tag. */
export interface Setback {
  reason: string;
  needsSettings?: boolean;
}

export function CaptureNotice({ setback }: { setback: Setback | undefined }) {
  const { openSystemSettings } = useServices();
  if (!setback) return null;
  if (!setback.needsSettings) return <Notice message={setback.reason} />;
  return (
    <Notice
      tone="amber"
      icon="lock-outline"
      message={setback.reason}
      actions={[{ label: 'Open settings', onPress: openSystemSettings }]}
    />
  );
}
