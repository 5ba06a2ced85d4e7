type Action = () => void;

let waiting: Action | undefined;

/** Remembers what a guest was about to do when they were sent to sign in. */
export function deferUntilSignIn(action: Action): void {
  waiting = action;
}

export function takeDeferredAction(): Action | undefined {
  const action = waiting;
  waiting = undefined;
  return action;
}
