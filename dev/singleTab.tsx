// A phone runs one Valise. A browser could run several on the same records, so
// a tab starts only once it holds a lock, which it keeps until it is unloaded.

const NAME = 'valise-records';
const channel = new BroadcastChannel(NAME);

export function becomeOnlyTab(onWaiting: () => void): Promise<void> {
  const slow = setTimeout(onWaiting, 400);
  return new Promise(resolve => {
    void navigator.locks.request(NAME, () => {
      clearTimeout(slow);
      channel.onmessage = () => location.reload();
      resolve();
      return new Promise(() => undefined);
    });
  });
}

export function OtherTabNotice() {
  return (
    <main className="panel">
      <h1>Valise is open in another tab</h1>
      <p>
        One tab at a time can hold the records, so that neither overwrites the
        other.
      </p>
      <button onClick={() => channel.postMessage('step aside')}>
        Use this tab
      </button>
    </main>
  );
}
