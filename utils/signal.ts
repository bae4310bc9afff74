export interface Source<Event = void> {
  /** Returns the function that unsubscribes. */
  subscribe(listener: (event: Event) => void): () => void;
}

export interface Signal<Event = void> extends Source<Event> {
  emit(event: Event): void;
}

export function createSignal<Event = void>(): Signal<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => listeners.forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
