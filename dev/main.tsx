import './preview.css';

import { createRoot } from 'react-dom/client';

import { App } from '@app/App';

import { Panel } from './Panel';
import { previewServices } from './previewServices';
import { becomeOnlyTab, OtherTabNotice } from './singleTab';

const root = createRoot(document.getElementById('root') as HTMLElement);

await becomeOnlyTab(() => root.render(<OtherTabNotice />));

if (new URLSearchParams(location.search).has('sample')) {
  const { loadSample } = await import('./sample/loadSample');
  await loadSample(previewServices);
  // A reload must keep the work done since, not load the sample again.
  history.replaceState(null, '', location.pathname);
}

root.render(
  <>
    <div className="device">
      <App services={previewServices} />
    </div>
    <Panel />
  </>,
);
