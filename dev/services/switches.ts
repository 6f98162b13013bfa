/**
 * The preview's settings, stored in localStorage as `rostra.dev.<name>`.
 * - location: `granted` (default), `undetermined`, `denied`, `blocked` or `slow`
 * - biometrics: `succeed` (default), `fail` or `unavailable`
 * - fontScale: the number that layouts read as the system's font scale; 1 by default
 */
type SwitchName = 'apiUrl' | 'credentials' | 'location' | 'biometrics' | 'fontScale';

export function readSwitch(name: SwitchName) {
  return localStorage.getItem(`rostra.dev.${name}`);
}

export function writeSwitch(name: SwitchName, value: string | null) {
  if (value === null) localStorage.removeItem(`rostra.dev.${name}`);
  else localStorage.setItem(`rostra.dev.${name}`, value);
}
