import {useState, type ChangeEvent, type ReactElement} from 'react';
import {appActivated} from '../../src/store/appLifecycle';
import {clockTicked, readClock} from '../../src/store/clock/clockSlice';
import {GuidanceSection} from '../guidance/GuidanceSection';
import {parseHealthRecordsFile} from '../health/parseHealthRecordsFile';
import {BillingSection} from './BillingSection';
import type {PreviewHandle} from './previewHandle';
import {previewOptionsSchema, type PreviewOptions} from './previewOptions';
import {saveRecordsFile} from './recordsFile';

const CLOCK_STEPS_H = [1, 6, 24];

function reloadWithOption(name: keyof PreviewOptions, value: string): void {
  const parameters = new URLSearchParams(window.parent.location.search);
  parameters.set(name, value);
  window.parent.location.search = parameters.toString();
}

function OptionSelect({
  name,
  options,
}: {
  name: 'scenario' | 'tier' | 'locale' | 'location';
  options: PreviewOptions;
}): ReactElement {
  return (
    <label>
      {name}
      <select
        value={options[name]}
        onChange={event => reloadWithOption(name, event.target.value)}>
        {previewOptionsSchema.shape[name].unwrap().options.map(value => (
          <option key={value} disabled={value === 'file'}>
            {value}
          </option>
        ))}
      </select>
    </label>
  );
}

function RecordsFileInput(): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function loadFile(event: ChangeEvent<HTMLInputElement>): Promise<void> {
    try {
      const text = await event.target.files![0].text();
      parseHealthRecordsFile(text);
      await saveRecordsFile(text);
      reloadWithOption('scenario', 'file');
    } catch (error) {
      setErrorMessage(String(error));
    }
  }

  return (
    <>
      <label>
        records file
        <input type="file" accept=".json" onChange={loadFile} />
      </label>
      {errorMessage && <output>{errorMessage}</output>}
    </>
  );
}

/** The controls beside the phone frame. */
export function Panel({
  options,
  handle,
}: {
  options: PreviewOptions;
  handle: PreviewHandle;
}): ReactElement {
  const {services, store} = handle;

  function advanceClock(stepH: number): void {
    services.clock.setNowMs(services.clock.getNowMs() + stepH * 3_600_000);
    store.dispatch(clockTicked(readClock(services.clock)));
    store.dispatch(appActivated());
  }

  return (
    <>
      <fieldset>
        <legend>Start again with</legend>
        <OptionSelect name="scenario" options={options} />
        <RecordsFileInput />
        <OptionSelect name="tier" options={options} />
        <OptionSelect name="locale" options={options} />
        <OptionSelect name="location" options={options} />
        <label>
          onboarding
          <input
            type="checkbox"
            checked={options.onboarding}
            onChange={event =>
              reloadWithOption('onboarding', String(event.target.checked))
            }
          />
        </label>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <label>
          offline
          <input
            type="checkbox"
            defaultChecked={options.offline}
            onChange={event =>
              services.connectivity.setOnline(!event.target.checked)
            }
          />
        </label>
        <div>
          clock{' '}
          {CLOCK_STEPS_H.map(stepH => (
            <button key={stepH} onClick={() => advanceClock(stepH)}>
              +{stepH} h
            </button>
          ))}
        </div>
        <button
          onClick={() =>
            services.pushChannel.messages.emit({
              title: 'Test message',
              body: 'Sent through FakePushChannel.',
            })
          }>
          Send a push message
        </button>
      </fieldset>
      <BillingSection preview={handle} />
      <GuidanceSection preview={handle} />
    </>
  );
}
