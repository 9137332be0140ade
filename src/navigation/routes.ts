import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {CustomerQuery} from '@ustapad/core/domain/customers/customerList';
import type {AgingBucket} from '@ustapad/core/domain/ledger/aging';
import type {BulkRun} from '@ustapad/core/domain/messages/bulkSend';
import type {Day, Id} from '@ustapad/core/domain/records/fields';
import type {Job, Payment} from '@ustapad/core/domain/records/records';
import type {ListedVisit} from '@ustapad/core/domain/visits/dayList';
import type {JobValues} from '@ustapad/core/forms/ledger/jobValues';

export type AuthRoutes = {
  SignIn: undefined;
  Register: {email: string};
  ResetPassword: {email: string};
  NewPassword: {email: string; isJustSent: boolean};
};

export type TabRoutes = {
  Customers: {aging?: AgingBucket} | undefined;
  Calendar: {day?: Day} | undefined;
  Activity: undefined;
  Reports: undefined;
  Settings: undefined;
};

export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  CustomerEdit: {customerId?: Id; focus?: 'phone'} | undefined;
  CustomerDetail: {customerId: Id};
  ContactImport: undefined;
  JobEdit: {
    customerId: Id;
    jobId?: Id;
    kind?: Job['kind'];
    forVisit?: ListedVisit;
    /** What the form held when the app was killed. */
    unsaved?: {values: JobValues; attachedKeys: string[]};
  };
  Bill: {customerId: Id; jobId: Id};
  PhotoViewer: {photoKeys: string[]; index: number};
  PaymentEdit: {
    customerId: Id;
    paymentId?: Id;
    jobId?: Id;
    installmentId?: Id;
    kind?: Payment['kind'];
  };
  RegularJob: {customerId: Id; regularJobId?: Id};
  WhoPaid: undefined;
  /** Without a day it follows today past midnight. */
  DayList: {day?: Day};
  StopOrder: {day: Day};
  InstallmentPlan: {customerId: Id; jobId?: Id};
  PlanJobs: {customerId: Id; planId: Id};
  Templates: undefined;
  TemplateEdit: {templateId?: Id} | undefined;
  Message: {customerId: Id};
  BulkMessage: {
    /** The filter that the choice of recipients starts with. */
    query?: CustomerQuery;
    /** Starts with those of them ticked who are due for a reminder. */
    isReminding?: boolean;
    /** Offers only these customers, in this order and all ticked. */
    customerIds?: Id[];
    /** What was under way when the app was killed. */
    unfinished?: {run: BulkRun; templateId?: Id; templateName: string};
  };
  SetUp: undefined;
  BusinessDetails: undefined;
  PaymentDetails: undefined;
  HowToPay: {customerId: Id};
  Labels: undefined;
  Backup: undefined;
  Restore: undefined;
  SpreadsheetImport: undefined;
  RecentlyDeleted: undefined;
  Help: undefined;
  ChangeEmail: undefined;
  /** Without `newEmail`, it confirms the address that the account has. */
  ConfirmEmail: {newEmail: string} | undefined;
  ChangePassword: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> =
  NativeStackScreenProps<AuthRoutes, Name>;

export type AppScreenProps<Name extends keyof AppRoutes> =
  NativeStackScreenProps<AppRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  AppScreenProps<'Tabs'>
>;
