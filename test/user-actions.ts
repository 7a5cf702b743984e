import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { TestContext } from './test-context';

type AccessibleName = string | RegExp;

/** A result can mount a component that starts another query; this bounds the length of that chain. */
const MAX_QUERY_DEPTH = 6;

/** Advances the fake timers and renders the result. It does not change the injected clock. */
export async function advanceTimers(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs the pending queries and mutations and renders their results. */
export async function flushUpdates(): Promise<void> {
  for (let depth = 0; depth < MAX_QUERY_DEPTH; depth += 1) await advanceTimers(1);
}

export async function pressControl(role: string, name: AccessibleName): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushUpdates();
}

export function pressButton(name: AccessibleName): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export async function fillField(label: AccessibleName, value: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), value);
  await flushUpdates();
}

/** Opens a date or time field and chooses `value`, a local date and time, in the system picker. */
export function pickDateTime(
  device: TestContext,
  fieldName: AccessibleName,
  value: string,
): Promise<void> {
  device.dateTimePicker.queueResult(value);
  return pressButton(fieldName);
}

/** Calls the AppState listeners that are still subscribed. */
export async function changeAppState(state: 'active' | 'background'): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_, index) => results[index].value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener(state)));
  await flushUpdates();
}
