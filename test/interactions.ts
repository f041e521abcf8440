import { act, fireEvent, screen } from '@testing-library/react-native';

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
