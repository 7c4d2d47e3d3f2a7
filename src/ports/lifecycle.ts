export interface Lifecycle {
  isInForeground: () => boolean;
  /** Both listeners stay for the life of the process. */
  addBackgroundListener: (listener: () => void) => void;
  addMemoryWarningListener: (listener: () => void) => void;
  setKeepAwake: (isEnabled: boolean) => void;
}
