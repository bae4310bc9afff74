import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SavedForm } from '@/components/patients/SavedBar';
import type { FormRequest } from '@/lib/registration/forms';

export type TabRoutes = {
  /** `saved` comes from the form that has just closed. `hidesTabs` makes room for a search above the keyboard. */
  Patients: { saved?: SavedForm; hidesTabs?: boolean } | undefined;
  Sync: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Form: { request: FormRequest };
  Detail: { localId: string };
  ChangeSite: undefined;
  SwitchUser: { email?: string } | undefined;
};

export type StackProps<Route extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Route>;

export type TabProps<Route extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Route>,
  StackProps<'Home'>
>;
