import { useState } from 'react';
import { useObserved } from '../../src/hooks/useObserved';
import type { BrowserControls } from '../standIns/browserPlatform';
import type { AppHost } from './appHost';

const PERMISSIONS = ['dictation', 'notifications'] as const;

export function DevPanel({
  host,
  controls,
}: {
  host: AppHost;
  controls: BrowserControls;
}) {
  const { online, diskFull, permissions, clockOffset, reminders } = useObserved(
    controls.state,
  );
  const [loading, setLoading] = useState(false);
  const notebooks = {
    Sample: host.loadSample,
    '5,000': () => host.loadGenerated(5000),
    '50,000': () => host.loadGenerated(50000),
    Empty: () => host.load({}),
  };

  function load(notebook: () => Promise<void>) {
    setLoading(true);
    notebook().finally(() => setLoading(false));
  }

  return (
    <>
      <fieldset disabled={loading}>
        <legend>{loading ? 'Loading…' : 'Replace the notebook'}</legend>
        {Object.entries(notebooks).map(([name, notebook]) => (
          <button key={name} onClick={() => load(notebook)}>
            {name}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Device</legend>
        <Toggle
          label="Offline"
          on={!online}
          set={on => controls.setOnline(!on)}
        />
        <Toggle label="Disk full" on={diskFull} set={controls.setDiskFull} />
        {PERMISSIONS.map(name => (
          <Toggle
            key={name}
            label={`Refuse ${name}`}
            on={permissions[name] === 'refused'}
            set={on => controls.setPermission(name, on ? 'refused' : 'granted')}
          />
        ))}
      </fieldset>
      <fieldset>
        <legend>{new Date(Date.now() + clockOffset).toDateString()}</legend>
        <button onClick={() => controls.moveDate(-1)}>−1 day</button>
        <button onClick={() => controls.moveDate(1)}>+1 day</button>
        <button onClick={() => controls.moveDate(30)}>+30</button>
        <button onClick={() => controls.setDate()}>Now</button>
      </fieldset>
      <fieldset disabled={reminders.length === 0}>
        <legend>{reminders.length} notifications scheduled</legend>
        <button onClick={() => controls.tapReminder()}>Tap the next one</button>
      </fieldset>
    </>
  );
}

function Toggle({
  label,
  on,
  set,
}: {
  label: string;
  on: boolean;
  set(on: boolean): void;
}) {
  return (
    <label>
      <input
        type="checkbox"
        checked={on}
        onChange={({ target }) => set(target.checked)}
      />{' '}
      {label}
    </label>
  );
}
