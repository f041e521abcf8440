/** Gives React Native's inert `AppState` mock a state and listeners. Each test starts in the foreground. */
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  listeners.clear();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

export function changeAppState(appState: AppStateStatus): void {
  AppState.currentState = appState;
  [...listeners].forEach((listener) => listener(appState));
}
