const ignore = () => {};

/** Gives a function that runs each task handed to it only after the one before has ended. */
export function takingTurns() {
  let last = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.then(ignore, ignore);
    return result;
  };
}

/** As `takingTurns`, but callers that arrive while a task is waiting share it, so work never piles up. */
export function sharingTurns() {
  const inTurn = takingTurns();
  let waiting = null;
  return (task) =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return task();
    }));
}
