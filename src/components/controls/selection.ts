import { type LucideIcon } from '../primitives/Icon';

export type Option<Value> = { value: Value; label: string; description?: string; icon?: LucideIcon; count?: number };
export type SelectionProps<Value> = {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};
