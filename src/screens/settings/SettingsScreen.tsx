import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SegmentedControl, type Segment } from '../../components/controls/SegmentedControl';
import { CardSlice, CardStrip } from '../../components/layout/Card';
import { LoadingCard } from '../../components/layout/LoadingCard';
import { Screen, ScreenHeader, useScrollEndPadding } from '../../components/layout/Screen';
import { Text } from '../../components/Text';
import type { Settings } from '../../domain/records';
import { useActions, useAppState } from '../../hooks/appContext';
import { useInlineWrite } from '../../hooks/useInlineWrite';
import { spacing } from '../../theme/tokens';
import { AboutCard } from './AboutCard';

interface SettingProps<Name extends keyof Settings> {
  name: Name;
  label: string;
  hint: string;
  segments: readonly Segment<Settings[Name]>[];
}

function Setting<Name extends keyof Settings>({
  name,
  label,
  hint,
  segments,
}: SettingProps<Name>): ReactElement {
  const { updateSettings } = useActions();
  const runWrite = useInlineWrite();
  const value = useAppState((state) => state.settings[name]);
  return (
    <View style={styles.setting}>
      <View>
        <Text variant="rowTitle">{label}</Text>
        <Text variant="meta" color="textSecondary">
          {hint}
        </Text>
      </View>
      <SegmentedControl
        label={label}
        segments={segments}
        value={value}
        onChange={(newValue) =>
          runWrite(String(newValue), () => updateSettings({ [name]: newValue }))
        }
      />
    </View>
  );
}

export function SettingsScreen(): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  useScrollToTop(scrollView);
  const endPadding = useScrollEndPadding();
  const isLoading = useAppState((state) => state.loadStatus === 'loading');
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView ref={scrollView} contentContainerStyle={endPadding}>
        {isLoading ? (
          <LoadingCard />
        ) : (
          <>
            <CardStrip title="Preferences" tone="neutral" />
            <CardSlice isLast style={styles.settings}>
              <Setting
                name="weekStart"
                label="Week starts on"
                hint="The first day in calendars and weekday lists"
                segments={[
                  { value: 1, label: 'Monday' },
                  { value: 0, label: 'Sunday' },
                ]}
              />
              <Setting
                name="upcomingDays"
                label="Upcoming window"
                hint="How far ahead Today looks"
                segments={[
                  { value: 7, label: '7 days' },
                  { value: 14, label: '14 days' },
                  { value: 30, label: '30 days' },
                ]}
              />
              <Setting
                name="appearance"
                label="Appearance"
                hint="System follows your phone"
                segments={[
                  { value: 'system', label: 'System' },
                  { value: 'light', label: 'Light' },
                  { value: 'dark', label: 'Dark' },
                ]}
              />
            </CardSlice>
          </>
        )}
        <AboutCard />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  settings: { padding: spacing.md, gap: spacing.md },
  setting: { gap: spacing.sm },
});
