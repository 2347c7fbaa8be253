import { AboutScreen } from '../screens/about/AboutScreen';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { CustomerDetailScreen } from '../screens/customers/CustomerDetailScreen';
import { EditCustomerScreen } from '../screens/customers/EditCustomerScreen';
import { MergeCustomerScreen } from '../screens/customers/MergeCustomerScreen';
import { DebtsScreen } from '../screens/debts/DebtsScreen';
import { StatementScreen } from '../screens/debts/StatementScreen';
import { RecentlyDeletedScreen } from '../screens/deleted/RecentlyDeletedScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { InvoiceScreen } from '../screens/invoice/InvoiceScreen';
import { OrderDetailScreen } from '../screens/orderDetail/OrderDetailScreen';
import { OrderWizardScreen } from '../screens/orderWizard/OrderWizardScreen';
import { PlansScreen } from '../screens/pro/PlansScreen';
import { RemindersScreen } from '../screens/reminders/RemindersScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { BankDetailsScreen } from '../screens/settings/BankDetailsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShopProfileScreen } from '../screens/settings/ShopProfileScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { ActivityScreen } from '../screens/staff/ActivityScreen';
import { StaffScreen } from '../screens/staff/StaffScreen';
import { CloudSyncScreen } from '../screens/sync/CloudSyncScreen';
import { TicketScreen } from '../screens/ticket/TicketScreen';
import { OwnerTabs } from './OwnerTabs';
import { Stack } from './stack';

/** With Metro's inline requires, `getComponent` defers a screen's module until it first opens. */
export const OWNER_SCREENS = (
  <>
    <Stack.Screen name="Tabs" getComponent={() => OwnerTabs} />
    <Stack.Screen name="OrderDetail" getComponent={() => OrderDetailScreen} />
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <Stack.Screen name="ShopProfile" getComponent={() => ShopProfileScreen} />
    <Stack.Screen name="BankDetails" getComponent={() => BankDetailsScreen} />
    <Stack.Screen name="Invoice" getComponent={() => InvoiceScreen} />
    <Stack.Screen name="Debts" getComponent={() => DebtsScreen} />
    <Stack.Screen name="Statement" getComponent={() => StatementScreen} />
    <Stack.Screen name="OrderWizard" getComponent={() => OrderWizardScreen} />
    <Stack.Screen name="CustomerDetail" getComponent={() => CustomerDetailScreen} />
    <Stack.Screen name="EditCustomer" getComponent={() => EditCustomerScreen} />
    <Stack.Screen name="MergeCustomer" getComponent={() => MergeCustomerScreen} />
    <Stack.Screen name="Search" getComponent={() => SearchScreen} />
    <Stack.Screen name="Ticket" getComponent={() => TicketScreen} />
    <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
    <Stack.Screen name="Plans" getComponent={() => PlansScreen} />
    <Stack.Screen name="Export" getComponent={() => ExportScreen} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} />
    <Stack.Screen name="Reminders" getComponent={() => RemindersScreen} />
    <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
    <Stack.Screen name="Restore" getComponent={() => RestoreScreen} navigationKey="owner" />
    <Stack.Screen name="CloudSync" getComponent={() => CloudSyncScreen} />
    <Stack.Screen name="Staff" getComponent={() => StaffScreen} />
    <Stack.Screen name="StaffSignIn" getComponent={() => SignInScreen} navigationKey="owner" />
    <Stack.Screen name="StaffActivity" getComponent={() => ActivityScreen} />
  </>
);
