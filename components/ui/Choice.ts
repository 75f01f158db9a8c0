import type { ReactNode } from 'react';

/** One option of a single-choice control. */
export interface Choice<Value> {
  value: Value;
  label: string;
  /** Shown below the label by `RadioList`. */
  description?: string;
  /** An icon or avatar, shown before the label by `RadioList`. */
  leading?: ReactNode;
}

export interface ChoiceControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}
