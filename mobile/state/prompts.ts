import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { ColorName } from '../theme/tokens';
import { createRequiredContext } from './requiredContext';

export interface MenuOptions<Value> {
  title: string;
  items: { value: Value; label: string; icon?: LucideIcon; color?: ColorName }[];
  selectedValue?: Value;
}

export interface DecisionOptions<Value> {
  title: string;
  message?: string;
  actions: { value: Value; label: string; variant?: 'primary' | 'outlined' | 'danger' }[];
  cancelLabel?: string;
}

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface PasswordPromptOptions {
  title: string;
  allowsBiometrics?: boolean;
}

/**
 * Modal questions. A dismissed prompt resolves to null or false. A lock unmounts every prompt and
 * its promise never settles, so the action that awaited it does not continue.
 */
export interface Prompts {
  showSheet: <Result>(
    renderSheet: (resolve: (result: Result) => void) => ReactNode,
  ) => Promise<Result>;
  promptMenu: <Value>(options: MenuOptions<Value>) => Promise<Value | null>;
  promptDecision: <const Value>(options: DecisionOptions<Value>) => Promise<Value | null>;
  promptConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  /** Resolves to true once the open space's password is verified. */
  promptPassword: (options: PasswordPromptOptions) => Promise<boolean>;
  /** Shows the paywall, and resolves to true once the purchase is recorded. */
  promptPurchase: () => Promise<boolean>;
}

export const [PromptsContext, usePrompts] = createRequiredContext<Prompts>('PromptsContext');
