import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { HistoryFilter } from '../domain/historyFilter';

export type TabParams = {
  Today: undefined;
  Tanks: undefined;
  History: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TankForm: { mode: 'create' } | { mode: 'edit' | 'duplicate'; tankId: string };
  TankDetail: { tankId: string };
  RoutineList: { tankId: string };
  RoutineForm: { tankId: string; routineId: string };
  /** With `areaId` the form renames that area. */
  AreaForm: { tankId: string; areaId?: string };
  AreaDetail: { areaId: string };
  TaskForm: { mode: 'create'; areaId?: string } | { mode: 'edit' | 'duplicate'; taskId: string };
  TaskDetail: { taskId: string };
  CompleteTask: { taskIds: readonly string[] };
  Calendar: { tankId: string | null };
  /** History on top of a detail screen, so that Back returns to that screen. */
  FilteredHistory: { filter: HistoryFilter };
  EntryDetail: { entryId: string };
  LogWork: { areaId?: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
