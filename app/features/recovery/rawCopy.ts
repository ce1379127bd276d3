import type { ReportProgress } from '@app/components/overlays/Feedback';
import type { OutgoingFile } from '@app/services/files';
import type { Repository } from '@app/services/Repository';

/** One JSON object of every stored key and its text, untouched and unchecked. */
export function rawCopy(
  repository: Repository,
  report: ReportProgress,
): OutgoingFile {
  async function* content() {
    let separator = '';
    yield '{';
    for await (const { key, value, progress } of repository.readRaw()) {
      yield `${separator}\n${JSON.stringify(key)}: ${JSON.stringify(value)}`;
      separator = ',';
      report(progress);
    }
    yield '\n}\n';
  }
  return {
    name: 'valise-raw-copy.json',
    mimeType: 'application/json',
    content: content(),
  };
}
