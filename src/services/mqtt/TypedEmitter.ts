type Listener<Event> = (event: Event) => void;

/** The listeners of one event name. */
export class ListenerList<Event> {
  /** Replaced on each change, so that a listener may add or remove one during `emit`. */
  private listeners: Listener<Event>[] = [];

  /** Returns the function that removes `listener`. */
  addListener(listener: Listener<Event>): () => void {
    this.listeners = [...this.listeners, listener];
    return () => {
      this.listeners = this.listeners.filter((other) => other !== listener);
    };
  }

  emit(event: Event): void {
    const { listeners } = this;
    for (let index = 0; index < listeners.length; index += 1) listeners[index](event);
  }
}

/** Unlike `EventEmitter`, it allocates nothing per event and does not throw an unhandled `error` event. */
export class TypedEmitter<Events> {
  private readonly listenerLists: { [Name in keyof Events]?: ListenerList<Events[Name]> } = {};

  /** A hot path keeps the list, which saves a lookup by name for each event. */
  getListenerList<Name extends keyof Events>(eventName: Name): ListenerList<Events[Name]> {
    return (this.listenerLists[eventName] ??= new ListenerList());
  }

  /** Adds a listener and returns the function that removes it. */
  on<Name extends keyof Events>(eventName: Name, listener: Listener<Events[Name]>): () => void {
    return this.getListenerList(eventName).addListener(listener);
  }

  emit<Name extends keyof Events>(eventName: Name, event: Events[Name]): void {
    this.getListenerList(eventName).emit(event);
  }
}
