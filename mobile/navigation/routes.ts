import type { StaticScreenProps } from '@react-navigation/native';
import type { ComponentProps, ComponentType } from 'react';

import { AboutScreen } from '../screens/about/AboutScreen';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { CreateBackupScreen } from '../screens/backup/CreateBackupScreen';
import { RestoreBackupScreen } from '../screens/backup/RestoreBackupScreen';
import { DecoyPasswordScreen } from '../screens/decoy/DecoyPasswordScreen';
import { DecoyScreen } from '../screens/decoy/DecoyScreen';
import { DesktopGuideScreen } from '../screens/desktop/DesktopGuideScreen';
import { IntimacyFormScreen } from '../screens/intimacy/IntimacyFormScreen';
import { LanguageScreen } from '../screens/language/LanguageScreen';
import { LockScreen } from '../screens/lock/LockScreen';
import { RecoveryScreen } from '../screens/lock/RecoveryScreen';
import { ChangePasswordScreen } from '../screens/me/ChangePasswordScreen';
import { NewRecoveryCodeScreen } from '../screens/me/NewRecoveryCodeScreen';
import { NoteDetailScreen } from '../screens/notes/NoteDetailScreen';
import { NoteEditorScreen } from '../screens/notes/NoteEditorScreen';
import { RecycleBinScreen } from '../screens/recycleBin/RecycleBinScreen';
import { ExistingBookScreen } from '../screens/setup/ExistingBookScreen';
import { SetupPasswordScreen } from '../screens/setup/SetupPasswordScreen';
import { WelcomeScreen } from '../screens/setup/WelcomeScreen';
import { LabelFormScreen } from '../screens/spending/LabelFormScreen';
import { LabelListScreen } from '../screens/spending/LabelListScreen';
import { TransactionFormScreen } from '../screens/spending/TransactionFormScreen';
import { TitleSearchScreen } from '../screens/titleSearch/TitleSearchScreen';
import { ReceiveBookScreen } from '../screens/transfer/ReceiveBookScreen';
import { SendBookScreen } from '../screens/transfer/SendBookScreen';
import { TransferScreen } from '../screens/transfer/TransferScreen';
import { CardDetailScreen } from '../screens/vault/card/CardDetailScreen';
import { CardFormScreen } from '../screens/vault/card/CardFormScreen';
import { DocumentDetailScreen } from '../screens/vault/document/DocumentDetailScreen';
import { DocumentFormScreen } from '../screens/vault/document/DocumentFormScreen';
import { OtherItemDetailScreen } from '../screens/vault/other/OtherItemDetailScreen';
import { OtherItemFormScreen } from '../screens/vault/other/OtherItemFormScreen';
import { PasswordDetailScreen } from '../screens/vault/password/PasswordDetailScreen';
import { PasswordFormScreen } from '../screens/vault/password/PasswordFormScreen';
import { WatchScreen } from '../screens/watch/WatchScreen';
import { WidgetScreen } from '../screens/widget/WidgetScreen';
import { YearInReviewScreen } from '../screens/yearInReview/YearInReviewScreen';
import { HomeScreen } from './HomeScreen';

/**
 * The routes of each session state; the first is the initial route. The names and params of
 * `unlocked` routes are stored with the view, so params hold JSON ids and never content.
 */
export const routeTable = {
  setup: { Welcome: WelcomeScreen, Language: LanguageScreen, SetupPassword: SetupPasswordScreen },
  locked: { Lock: LockScreen, Recovery: RecoveryScreen },
  unlocked: {
    Home: HomeScreen,
    NoteDetail: NoteDetailScreen,
    NoteEditor: NoteEditorScreen,
    YearInReview: YearInReviewScreen,
    PasswordDetail: PasswordDetailScreen,
    PasswordForm: PasswordFormScreen,
    CardDetail: CardDetailScreen,
    CardForm: CardFormScreen,
    DocumentDetail: DocumentDetailScreen,
    DocumentForm: DocumentFormScreen,
    OtherItemDetail: OtherItemDetailScreen,
    OtherItemForm: OtherItemFormScreen,
    IntimacyForm: IntimacyFormScreen,
    RecycleBin: RecycleBinScreen,
    TransactionForm: TransactionFormScreen,
    LabelList: LabelListScreen,
    LabelForm: LabelFormScreen,
    Decoy: DecoyScreen,
    DecoyPassword: DecoyPasswordScreen,
    TitleSearch: TitleSearchScreen,
    About: AboutScreen,
    Licenses: LicensesScreen,
    Backup: BackupScreen,
    CreateBackup: CreateBackupScreen,
    RestoreBackup: RestoreBackupScreen,
    Transfer: TransferScreen,
    SendBook: SendBookScreen,
    ReceiveBook: ReceiveBookScreen,
    ExistingBook: ExistingBookScreen,
    Language: LanguageScreen,
    Watch: WatchScreen,
    Widget: WidgetScreen,
    DesktopGuide: DesktopGuideScreen,
    ChangePassword: ChangePasswordScreen,
    NewRecoveryCode: NewRecoveryCodeScreen,
  },
} satisfies Record<string, Record<string, ComponentType<never>>>;

type Screens = typeof routeTable.setup & typeof routeTable.locked & typeof routeTable.unlocked;

/** Each screen declares its params with `StaticScreenProps`. */
type RouteParams = {
  [Name in keyof Screens]: ComponentProps<Screens[Name]> extends StaticScreenProps<infer Params>
    ? Params
    : undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RouteParams {}
  }
}
