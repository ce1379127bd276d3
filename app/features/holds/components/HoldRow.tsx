import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { releaseHold } from '@domain/commands/holds';
import { dayOf, formatDay } from '@domain/dates';
import { type Hold, releaseNoteSchema } from '@domain/hold';
import { Button, ButtonRow } from '@app/components/Button';
import { HOLD_LOOK } from '@app/components/looks';
import { NoteDialog } from '@app/components/overlays/NoteDialog';
import { Row } from '@app/components/Row';
import { Detail, Tag } from '@app/components/Text';
import { useCommand } from '@app/hooks/useCommand';
import { useCounter } from '@app/store/hooks';

interface Props {
  hold: Hold;
  onOpenCase?: () => void;
}

export function HoldRow({ hold, onOpenCase }: Props) {
  const run = useCommand();
  const tag = useCounter(
    ({ records }) => records.cases.get(hold.caseId)?.tag ?? '',
  );
  const [isReleasing, setReleasing] = useState(false);
  return (
    <>
      <Row
        {...HOLD_LOOK}
        title={<Tag>{tag}</Tag>}
        detail={
          <>
            <Detail colour="text">{hold.reason}</Detail>
            {`\nSince ${formatDay(dayOf(hold.openedAt))}`}
          </>
        }
        below={
          <View style={styles.buttons}>
            <ButtonRow>
              {onOpenCase && (
                <Button
                  kind="tinted"
                  tone="secondary"
                  small
                  label="View case"
                  accessibilityHint={tag}
                  onPress={onOpenCase}
                />
              )}
              <Button
                kind="tinted"
                small
                label="Release"
                accessibilityHint={tag}
                onPress={() => setReleasing(true)}
              />
            </ButtonRow>
          </View>
        }
      />
      {isReleasing && (
        <NoteDialog
          title="Release this hold?"
          message={`${tag} is held for: ${hold.reason}`}
          field={{
            label: 'Release note',
            placeholder: 'What was done about it?',
            schema: releaseNoteSchema,
          }}
          confirm={{ label: 'Release hold' }}
          onConfirm={note => run(releaseHold, { holdId: hold.id, note })}
          onDismiss={() => setReleasing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { marginBottom: 12 } });
