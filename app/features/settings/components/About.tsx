import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { VERSION } from '@app/version';

const OFL = 'SIL Open Font License 1.1.';

export function About() {
  return (
    <Group title="About">
      <Row title="Version" value={VERSION} />
      <Row
        title="What is stored, and where"
        detail="Cases, rentals with their travellers’ details, holds and settings are stored on this phone only, and are kept out of its cloud backup. Valise has no account, collects no data and sends nothing. It makes a file only when you ask, and you choose where that file goes."
      />
      <Row title="Inter" detail={`© 2020 The Inter Project Authors. ${OFL}`} />
      <Row
        title="JetBrains Mono"
        detail={`© 2020 The JetBrains Mono Project Authors. ${OFL}`}
      />
      <Row
        title="Material Design Icons"
        detail="By Pictogrammers. Apache License 2.0."
      />
    </Group>
  );
}
