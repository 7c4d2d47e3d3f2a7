import { EventEmitter } from 'node:events';

/** The lifecycle port, with `enterBackground`, `enterForeground` and `emitMemoryWarning` for a test to call. */
export function createTestLifecycle() {
  const events = new EventEmitter();
  let isInForeground = true;
  const lifecycle = {
    isKeptAwake: false,
    isInForeground: () => isInForeground,
    addBackgroundListener: (listener) => events.on('background', listener),
    addMemoryWarningListener: (listener) => events.on('memoryWarning', listener),
    setKeepAwake(isEnabled) {
      lifecycle.isKeptAwake = isEnabled;
    },
    enterBackground() {
      isInForeground = false;
      events.emit('background');
    },
    enterForeground() {
      isInForeground = true;
    },
    emitMemoryWarning: () => events.emit('memoryWarning'),
  };
  return lifecycle;
}
