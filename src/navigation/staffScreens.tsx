import { JobCurrencyProvider } from '../screens/jobs/JobCurrencyProvider';
import { JobDetailScreen } from '../screens/jobs/JobDetailScreen';
import { JobInvoiceScreen } from '../screens/jobs/JobInvoiceScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { StaffSettingsScreen } from '../screens/jobs/StaffSettingsScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { ActivityScreen } from '../screens/staff/ActivityScreen';
import { Stack } from './stack';

/** Every screen of a staff member's phone. */
export const STAFF_SCREENS = (
  <Stack.Group
    navigationKey="staff"
    screenLayout={({ children }) => <JobCurrencyProvider>{children}</JobCurrencyProvider>}
  >
    <Stack.Screen name="Jobs" getComponent={() => JobsScreen} />
    <Stack.Screen name="JobDetail" getComponent={() => JobDetailScreen} />
    <Stack.Screen name="JobInvoice" getComponent={() => JobInvoiceScreen} />
    <Stack.Screen name="StaffSettings" getComponent={() => StaffSettingsScreen} />
    <Stack.Screen name="StaffActivity" getComponent={() => ActivityScreen} />
    <Stack.Screen name="StaffSignIn" getComponent={() => SignInScreen} />
  </Stack.Group>
);
