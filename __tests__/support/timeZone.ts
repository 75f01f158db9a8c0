declare const setProcessTimeZone: (timeZone: string) => void;

/** Moves the phone to `timeZone` until the end of the current test. Tests start in UTC. */
export function setTimeZone(timeZone: string) {
  setProcessTimeZone(timeZone);
}
