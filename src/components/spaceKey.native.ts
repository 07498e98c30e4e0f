/** A phone's system already presses the focused control for an attached keyboard. */
export function pressChoicesWithSpace() {}
