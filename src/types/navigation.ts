import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SegmentId } from './comparison';

export type TabParamList = {
  Garage: undefined;
  Sessions: undefined;
  Live: { mode: 'laps' | 'acceleration'; vehicleId?: string } | undefined;
  Device: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Welcome: undefined;
  SignIn: undefined;
  Account: undefined;
  VehicleForm: { vehicleId: string } | undefined;
  VehicleDetail: { vehicleId: string };
  SessionDetail: { sessionId: string };
  /** A missing lap id is filled with a useful default. */
  Compare: { sessionId: string; lapAId?: string; lapBId?: string; focus?: SegmentId };
  Replay: { sessionId: string; lapId?: string };
  /** `sessionId` is the session whose laps are previewed; without `trackId` it has no track yet. */
  TrackSetup: { trackId?: string; sessionId?: string };
  Tracks: undefined;
  TrackDetail: { trackId: string };
  ShareCard: { sessionId: string };
  Branding: undefined;
  Send: { sessionId: string };
  Inbox: undefined;
  Import: undefined;
  FirmwareUpdate: undefined;
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
