type Listener<Event> = (event: Event) => void;

/** Unlike `EventEmitter`, it allocates nothing per event and does not throw an unhandled `error` event. */
export class TypedEmitter<Events> {
  private readonly listeners: { [Name in keyof Events]?: Listener<Events[Name]>[] } = {};

  /** Adds a listener and returns the function that removes it. */
  on<Name extends keyof Events>(eventName: Name, listener: Listener<Events[Name]>): () => void {
    this.listeners[eventName] = [...(this.listeners[eventName] ?? []), listener];
    return () => {
      this.listeners[eventName] = this.listeners[eventName]?.filter((other) => other !== listener);
    };
  }

  emit<Name extends keyof Events>(eventName: Name, event: Events[Name]): void {
    const listeners = this.listeners[eventName];
    if (!listeners) return;
    for (let index = 0; index < listeners.length; index += 1) listeners[index](event);
  }
}
