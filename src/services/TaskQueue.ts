export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  /** Runs `task` once all earlier tasks have resolved or rejected. */
  enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task, task);
    this.tail = result;
    return result;
  }
}
