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

export const OWNER_SCREENS = (
  <>
    <Stack.Screen name="Tabs" component={OwnerTabs} />
    <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="ShopProfile" component={ShopProfileScreen} />
    <Stack.Screen name="BankDetails" component={BankDetailsScreen} />
    <Stack.Screen name="Invoice" component={InvoiceScreen} />
    <Stack.Screen name="Debts" component={DebtsScreen} />
    <Stack.Screen name="Statement" component={StatementScreen} />
    <Stack.Screen name="OrderWizard" component={OrderWizardScreen} />
    <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
    <Stack.Screen name="EditCustomer" component={EditCustomerScreen} />
    <Stack.Screen name="MergeCustomer" component={MergeCustomerScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="Ticket" component={TicketScreen} />
    <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
    <Stack.Screen name="Plans" component={PlansScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Reminders" component={RemindersScreen} />
    <Stack.Screen name="Backup" component={BackupScreen} />
    <Stack.Screen name="Restore" component={RestoreScreen} navigationKey="owner" />
    <Stack.Screen name="CloudSync" component={CloudSyncScreen} />
    <Stack.Screen name="Staff" component={StaffScreen} />
    <Stack.Screen name="StaffSignIn" component={SignInScreen} navigationKey="owner" />
    <Stack.Screen name="StaffActivity" component={ActivityScreen} />
  </>
);
