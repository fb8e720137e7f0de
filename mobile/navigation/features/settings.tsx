import { AboutScreen } from '../../screens/about/AboutScreen';
import { LicensesScreen } from '../../screens/about/LicensesScreen';
import { usePurchaseUpdates } from '../../screens/billing/usePurchaseUpdates';
import { DecoyPasswordScreen } from '../../screens/decoy/DecoyPasswordScreen';
import { DecoyScreen } from '../../screens/decoy/DecoyScreen';
import { TitleSearchScreen } from '../../screens/titleSearch/TitleSearchScreen';

export const settingsRoutes = {
  Decoy: DecoyScreen,
  DecoyPassword: DecoyPasswordScreen,
  TitleSearch: TitleSearchScreen,
  About: AboutScreen,
  Licenses: LicensesScreen,
};

export function useSettingsEffects(): void {
  usePurchaseUpdates();
}
