import { act, fireEvent, screen } from '@testing-library/react-native';

/** Longer than the delay of the result sheet, and than the interval within which a second tap is ignored. */
export const SETTLE_MS = 500;

/** Advances the fake timers, and runs the promises and renders that follow from them. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits for the control with `role` and the accessible `name`, and presses it. */
export async function pressRole(role: string, name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressRole('button', name);
}

export async function pressAndSettle(name: string | RegExp): Promise<void> {
  await pressButton(name);
  await advanceTime(SETTLE_MS);
}
