import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactNode} from 'react';

import {ContactImportScreen} from '@features/contacts/screens/ContactImportScreen';
import {CustomerDetailScreen} from '@features/customers/screens/CustomerDetailScreen';
import {CustomerEditScreen} from '@features/customers/screens/CustomerEditScreen';
import {DayListScreen} from '@features/dayList/screens/DayListScreen';
import {StopOrderScreen} from '@features/dayList/screens/StopOrderScreen';
import {InstallmentPlanScreen} from '@features/installments/screens/InstallmentPlanScreen';
import {PlanJobsScreen} from '@features/installments/screens/PlanJobsScreen';
import {JobDraftOpener} from '@features/jobs/components/JobDraftOpener';
import {BillScreen} from '@features/jobs/screens/BillScreen';
import {JobEditScreen} from '@features/jobs/screens/JobEditScreen';
import {PhotoViewerScreen} from '@features/jobs/screens/PhotoViewerScreen';
import {PaymentEditScreen} from '@features/payments/screens/PaymentEditScreen';
import {WhoPaidScreen} from '@features/payments/screens/WhoPaidScreen';
import {ChangeEmailScreen} from '@features/account/screens/ChangeEmailScreen';
import {ChangePasswordScreen} from '@features/account/screens/ChangePasswordScreen';
import {ConfirmEmailScreen} from '@features/account/screens/ConfirmEmailScreen';
import {DeleteAccountScreen} from '@features/account/screens/DeleteAccountScreen';
import {DevicesScreen} from '@features/account/screens/DevicesScreen';
import {BackupScreen} from '@features/backup/screens/BackupScreen';
import {RestoreScreen} from '@features/backup/screens/RestoreScreen';
import {HowToPayScreen} from '@features/howToPay/screens/HowToPayScreen';
import {PaymentDetailsScreen} from '@features/howToPay/screens/PaymentDetailsScreen';
import {SpreadsheetImportScreen} from '@features/import/screens/SpreadsheetImportScreen';
import {LabelsScreen} from '@features/labels/screens/LabelsScreen';
import {BulkMessageOpener} from '@features/messages/components/bulk/BulkMessageOpener';
import {BulkMessageScreen} from '@features/messages/screens/BulkMessageScreen';
import {MessageScreen} from '@features/messages/screens/MessageScreen';
import {TemplateEditScreen} from '@features/messages/screens/TemplateEditScreen';
import {TemplatesScreen} from '@features/messages/screens/TemplatesScreen';
import {RegularJobScreen} from '@features/regularJobs/screens/RegularJobScreen';
import {ReminderOpener} from '@features/reminders/components/ReminderOpener';
import {BusinessDetailsScreen} from '@features/settings/screens/BusinessDetailsScreen';
import {HelpScreen} from '@features/settings/screens/HelpScreen';
import {RecentlyDeletedScreen} from '@features/settings/screens/RecentlyDeletedScreen';
import {SetUpScreen} from '@features/setUp/screens/SetUpScreen';
import type {AppRoutes} from './routes';
import {signedInLayout} from './signedInLayout';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<AppRoutes>();

export function AppNavigator(): ReactNode {
  return (
    <>
      <Stack.Navigator
        screenLayout={signedInLayout}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} />
        <Stack.Screen name="CustomerEdit" component={CustomerEditScreen} />
        <Stack.Screen name="PaymentEdit" component={PaymentEditScreen} />
        <Stack.Screen name="WhoPaid" component={WhoPaidScreen} />
        <Stack.Screen name="JobEdit" component={JobEditScreen} />
        <Stack.Screen name="Bill" component={BillScreen} />
        <Stack.Screen
          name="PhotoViewer"
          component={PhotoViewerScreen}
          options={{animation: 'fade', gestureEnabled: false}}
        />
        <Stack.Screen
          name="InstallmentPlan"
          component={InstallmentPlanScreen}
        />
        <Stack.Screen name="DayList" component={DayListScreen} />
        <Stack.Screen name="StopOrder" component={StopOrderScreen} />
        <Stack.Screen name="RegularJob" component={RegularJobScreen} />
        <Stack.Screen name="PlanJobs" component={PlanJobsScreen} />
        <Stack.Screen name="SetUp" component={SetUpScreen} />
        <Stack.Screen
          name="BusinessDetails"
          component={BusinessDetailsScreen}
        />
        <Stack.Screen name="PaymentDetails" component={PaymentDetailsScreen} />
        <Stack.Screen name="HowToPay" component={HowToPayScreen} />
        <Stack.Screen name="Labels" component={LabelsScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen
          name="SpreadsheetImport"
          // Metro's inline requires then load its large file readers on first use.
          getComponent={() => SpreadsheetImportScreen}
        />
        <Stack.Screen
          name="RecentlyDeleted"
          component={RecentlyDeletedScreen}
        />
        <Stack.Screen name="Help" getComponent={() => HelpScreen} />
        <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
        <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="ContactImport" component={ContactImportScreen} />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen name="TemplateEdit" component={TemplateEditScreen} />
        <Stack.Screen name="Message" component={MessageScreen} />
        <Stack.Screen name="BulkMessage" component={BulkMessageScreen} />
      </Stack.Navigator>
      {/* After the navigator, which must be ready before they can open a screen. */}
      <ReminderOpener />
      <JobDraftOpener />
      <BulkMessageOpener />
    </>
  );
}
