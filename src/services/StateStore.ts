import { Emitter } from './Emitter';

/** An immutable snapshot with change listeners. `getState` and `subscribe` are bound, for `useSyncExternalStore`. */
export class StateStore<State extends object> {
  private readonly emitter = new Emitter();

  constructor(private state: State) {}

  readonly subscribe = this.emitter.subscribe;

  readonly getState = (): State => this.state;

  /** Does nothing when every value of `changes` is identical to the current one. */
  updateState(changes: Partial<State>): void {
    const keys = Object.keys(changes) as (keyof State)[];
    if (keys.every((key) => Object.is(changes[key], this.state[key]))) return;
    this.state = { ...this.state, ...changes };
    this.emitter.emit();
  }
}
