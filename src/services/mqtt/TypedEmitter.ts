type Listener<Event> = (event: Event) => void;

/** The listeners of one event name. */
export class ListenerList<Event> {
  /** Replaced on each change, so that a listener may add or remove one while it runs. */
  emit: Listener<Event> = () => undefined;
  private listeners: Listener<Event>[] = [];

  /** Returns the function that removes `listener`. */
  addListener(listener: Listener<Event>): () => void {
    this.setListeners([...this.listeners, listener]);
    return () => this.setListeners(this.listeners.filter((other) => other !== listener));
  }

  private setListeners(listeners: Listener<Event>[]): void {
    this.listeners = listeners;
    // A connection's messages have one listener, which is then called directly.
    this.emit =
      listeners.length === 1 ? listeners[0] : (event) => listeners.forEach((listener) => listener(event));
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
