import type { ChangeEvent } from '@/core/api/generated/endpoints';

type Listener = (event: ChangeEvent) => void;

const listeners = new Set<Listener>();

/** Subscribes to the events of the member's stream and returns the function that unsubscribes. */
export function onChangeEvent(listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function emitChangeEvent(event: ChangeEvent) {
  listeners.forEach((listener) => listener(event));
}
