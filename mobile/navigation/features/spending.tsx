import { LabelFormScreen } from '../../screens/spending/LabelFormScreen';
import { LabelListScreen } from '../../screens/spending/LabelListScreen';
import { TransactionFormScreen } from '../../screens/spending/TransactionFormScreen';

export const spendingRoutes = {
  TransactionForm: TransactionFormScreen,
  LabelList: LabelListScreen,
  LabelForm: LabelFormScreen,
};

export function useSpendingEffects(): void {}
