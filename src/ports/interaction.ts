export interface DialogButton<Value> {
  label: string;
  value: Value;
  isDestructive?: boolean;
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  cancelLabel: string;
  /** An Android alert holds three buttons, and Cancel is one of them. */
  buttons: [] | [DialogButton<Value>] | [DialogButton<Value>, DialogButton<Value>];
}

/** Resolves with the chosen button's value, or null when the dialog is cancelled. */
export type ShowDialog = <Value>(request: DialogRequest<Value>) => Promise<Value | null>;

export interface Notice {
  kind: 'done' | 'error';
  /** Two lines at most: Android cuts a longer toast. */
  text: string;
}

/** The picker is mounted while it is open: as a dialog on Android, inline on iOS. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  locale: string;
  is24Hour: boolean;
  firstWeekday?: 0 | 1;
  onChange: (value: Date) => void;
  onClose: () => void;
}
