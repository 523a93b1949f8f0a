import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { createRepository } from '@/services/storage/repository';

import { type Phone, type PhoneState, ROUTES, STORE_SCRIPTS } from '../phone';
import { SAMPLE_LOGS, buildSampleLog, type SampleName } from '../sampleLog';
import { seedLog } from '../seed';
import { reinstall } from './install';
import { Readouts } from './Readouts';
import type { Preview } from './setUp';

function Group({ name, children }: { name: string; children: ReactNode }) {
  return (
    <fieldset>
      <legend>{name}</legend>
      {children}
    </fieldset>
  );
}

interface OptionsProps<Key extends keyof PhoneState> {
  phone: Phone;
  field: Key;
  values: readonly PhoneState[Key][];
  names?: string[];
}

function Options<Key extends keyof PhoneState>({ phone, field, values, names }: OptionsProps<Key>) {
  const current = useStore(phone, (state) => state[field]);
  return values.map((value, index) => (
    <button
      key={index}
      aria-pressed={value === current}
      onClick={() => phone.setState({ [field]: value })}
    >
      {names?.[index] ?? String(value)}
    </button>
  ));
}

export function Panel({ phone, services, realAudio }: Preview) {
  const [open, setOpen] = useState(false);
  const [tablet, setTablet] = useState(false);

  async function replaceLog(name: SampleName) {
    await createRepository(services.installMarker, () => undefined).log.clearLog();
    await seedLog(buildSampleLog(name, new Date()));
    location.reload();
  }

  return (
    <aside
      className="preview panel"
      aria-label="Preview panel"
      data-open={open}
      data-tablet={tablet}
    >
      <button className="fold" aria-expanded={open} onClick={() => setOpen(!open)}>
        Preview panel
      </button>
      <div className="groups">
        <h2>Preview</h2>
        <p>{realAudio ? 'Browser engine: your real microphone.' : 'Simulated phone: no sound.'}</p>
        <Readouts phone={phone} />
        <Group name="Output">
          <Options phone={phone} field="route" values={ROUTES} />
        </Group>
        <Group name="Microphone permission">
          <Options
            phone={phone}
            field="permission"
            values={['undetermined', 'granted', 'denied']}
          />
        </Group>
        {!realAudio && (
          <>
            <Group name="Voice">
              <button onClick={() => phone.say('sigh')}>soft sigh</button>
              <button onClick={() => phone.say('ba')}>hard “ba”</button>
              <button onClick={() => phone.say('talking')}>talking</button>
              <button onClick={() => phone.setState({ voice: null })}>quiet</button>
            </Group>
            <Group name="Earbud">
              <Options
                phone={phone}
                field="earbudAtMicrophone"
                values={[true, false]}
                names={['at the microphone', 'away']}
              />
            </Group>
          </>
        )}
        <Group name="Store">
          <Options phone={phone} field="storeScript" values={STORE_SCRIPTS} />
          <button onClick={services.billing.approve}>approve now</button>
        </Group>
        <Group name="App">
          <Options
            phone={phone}
            field="appLifecycle"
            values={['active', 'background']}
            names={['in front', 'sent away']}
          />
          <button onClick={() => services.engine.fail('interrupted')}>incoming call</button>
          <button onClick={() => services.engine.fail('feedback')}>howl</button>
          <button aria-pressed={tablet} onClick={() => setTablet(!tablet)}>
            tablet size
          </button>
        </Group>
        <Group name="Screen reader">
          <Options
            phone={phone}
            field="screenReader"
            values={[false, true]}
            names={['off', 'on']}
          />
        </Group>
        <Group name="Replace the log with a sample">
          {(Object.keys(SAMPLE_LOGS) as SampleName[]).map((name) => (
            <button key={name} onClick={() => replaceLog(name)}>
              {name}
            </button>
          ))}
        </Group>
        <Group name="Reinstall">
          <button onClick={() => reinstall(phone, 'nothing')}>afresh</button>
          <button onClick={() => reinstall(phone, 'backup')}>with the system’s copy</button>
        </Group>
      </div>
    </aside>
  );
}
