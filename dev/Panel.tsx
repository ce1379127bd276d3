import { arrange, useConditions } from './conditions';
import { SAMPLE_CASES } from './sample/cases';
import { AIRLINE_BAG_TAG } from './standIns/tagScene';

/** Sits beside the app on a desktop, to set up what a browser can't meet by itself. */
export function Panel() {
  const { shownTag, deniesCamera, failsNextWrite } = useConditions();
  return (
    <aside className="panel" aria-label="Preview tools">
      <h2>Preview tools</h2>
      <button onClick={() => location.assign('?sample')}>
        Load sample counter
      </button>
      <label htmlFor="shown">Show to the camera</label>
      <select
        id="shown"
        value={shownTag}
        onChange={({ target }) => arrange({ shownTag: target.value })}
      >
        <option value="" label="Nothing: use the webcam" />
        {SAMPLE_CASES.map(({ tag }) => (
          <option key={tag} value={tag} label={tag} />
        ))}
        <option value="X-9999" label="X-9999, not in the sample" />
        <option value={AIRLINE_BAG_TAG} label="An airline’s bar code" />
      </select>
      <label>
        <input
          type="checkbox"
          checked={deniesCamera}
          onChange={({ target }) => arrange({ deniesCamera: target.checked })}
        />
        Deny the camera
      </label>
      <label>
        <input
          type="checkbox"
          checked={failsNextWrite}
          onChange={({ target }) => arrange({ failsNextWrite: target.checked })}
        />
        Fail the next write
      </label>
    </aside>
  );
}
