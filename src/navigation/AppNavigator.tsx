import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';

import { AreaDetailScreen } from '../screens/areas/AreaDetailScreen';
import { AreaFormScreen } from '../screens/areas/AreaFormScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { EntryDetailScreen } from '../screens/history/EntryDetailScreen';
import { FilteredHistoryScreen, HistoryScreen } from '../screens/history/HistoryScreen';
import { LogWorkScreen } from '../screens/history/LogWorkScreen';
import { RoutineFormScreen } from '../screens/routines/RoutineFormScreen';
import { RoutineListScreen } from '../screens/routines/RoutineListScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TankDetailScreen } from '../screens/tanks/TankDetailScreen';
import { TankFormScreen } from '../screens/tanks/TankFormScreen';
import { TanksScreen } from '../screens/tanks/TanksScreen';
import { CompleteTaskScreen } from '../screens/tasks/CompleteTaskScreen';
import { TaskDetailScreen } from '../screens/tasks/TaskDetailScreen';
import { TaskFormScreen } from '../screens/tasks/TaskFormScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { createNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/ThemeProvider';
import type { StackParams, TabParams } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Tanks" component={TanksScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function AppNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: theme.isMotionReduced ? 'none' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="TankForm" component={TankFormScreen} />
        <Stack.Screen name="TankDetail" component={TankDetailScreen} />
        <Stack.Screen name="RoutineList" component={RoutineListScreen} />
        <Stack.Screen name="RoutineForm" component={RoutineFormScreen} />
        <Stack.Screen name="AreaForm" component={AreaFormScreen} />
        <Stack.Screen name="AreaDetail" component={AreaDetailScreen} />
        <Stack.Screen name="TaskForm" component={TaskFormScreen} />
        <Stack.Screen name="TaskDetail" component={TaskDetailScreen} />
        <Stack.Screen
          name="CompleteTask"
          component={CompleteTaskScreen}
          options={{ presentation: 'modal' }}
        />
        <Stack.Screen name="Calendar" component={CalendarScreen} />
        <Stack.Screen name="FilteredHistory" component={FilteredHistoryScreen} />
        <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
        <Stack.Screen name="LogWork" component={LogWorkScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
