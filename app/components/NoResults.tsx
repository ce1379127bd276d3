import { EmptyState } from './EmptyState';

/** A list that is empty only because of its search or filters. */
export function NoResults({
  message,
  onShowAll,
}: {
  message: string;
  onShowAll: () => void;
}) {
  return (
    <EmptyState
      icon="magnify"
      tone="secondary"
      message={message}
      actions={[{ label: 'Show all', onPress: onShowAll }]}
    />
  );
}
