export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  readonly subscribe = (listener: (value: Value) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  emit(value: Value): void {
    this.listeners.forEach(listener => listener(value));
  }

  hasListeners(): boolean {
    return this.listeners.size > 0;
  }
}
