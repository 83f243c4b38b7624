import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParams = {
  Library: undefined;
  Editor: { projectId: string };
  RecordingDetail: { recordingId: string };
  Settings: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;
