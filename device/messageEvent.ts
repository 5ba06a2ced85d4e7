/** partysocket constructs a global `MessageEvent` for each frame, and React Native defines none. */
export function installMessageEvent(): void {
  if ("MessageEvent" in globalThis) return;

  class MessageEvent extends Event {
    readonly data: unknown;

    constructor(type: string, init?: MessageEventInit) {
      super(type);
      this.data = init?.data;
    }
  }
  Object.assign(globalThis, { MessageEvent });
}
