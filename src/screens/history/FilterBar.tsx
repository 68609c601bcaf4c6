import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/controls/Button';
import { Chip, ChipGroup } from '../../components/controls/Chip';
import { OptionSheet, type Option } from '../../components/overlays/OptionSheet';
import { toAreaOption, toTankOption } from '../../components/overlays/recordOptions';
import { EMPTY_FILTER, type HistoryFilter, type ResolvedFilter } from '../../domain/historyFilter';
import { listTankAreas } from '../../domain/summaries';
import { useAppState } from '../../hooks/appContext';
import { formatShortSchedule } from '../../strings/schedules';
import { card, spacing } from '../../theme/tokens';

interface FilterChipProps {
  name: 'Tank' | 'Area' | 'Task';
  options: readonly Option[];
  selectedKey: string | undefined;
  isDisabled?: boolean;
  onChange: (key: string | null) => void;
}

function FilterChip({
  name,
  options,
  selectedKey,
  isDisabled,
  onChange,
}: FilterChipProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selected = options.find((option) => option.key === selectedKey);
  const selectOption = (key: string | null): void => {
    setIsOpen(false);
    if (key !== (selectedKey ?? null)) onChange(key);
  };
  return (
    <>
      <Chip
        opensSheet
        fill="card"
        label={selected?.label ?? name}
        accessibilityLabel={selected ? `${name}, ${selected.label}` : name}
        isSelected={selected !== undefined}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        title={`Filter by ${name.toLowerCase()}`}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        options={[{ key: null, label: `All ${name.toLowerCase()}s` }, ...options]}
        selectedKey={selectedKey ?? null}
        onSelect={selectOption}
      />
    </>
  );
}

interface Props {
  filter: ResolvedFilter;
  onChange: (filter: HistoryFilter) => void;
  /** Undefined while there is nothing to clear. */
  onClear: (() => void) | undefined;
}

export function FilterBar({ filter, onChange, onClear }: Props): ReactElement {
  const tanks = useAppState((state) => state.tanks);
  const areas = useAppState((state) => state.areas);
  const weekStart = useAppState((state) => state.settings.weekStart);
  const tankId = filter.tank?.id ?? null;
  const areaId = filter.area?.id ?? null;
  const taskOptions = filter.taskOptions.map(({ key, action, task }) => ({
    key,
    label: action,
    description: task ? formatShortSchedule(task, weekStart) : 'Not a current task',
  }));
  return (
    <View style={styles.bar}>
      <ChipGroup>
        <FilterChip
          name="Tank"
          options={tanks.map(toTankOption)}
          selectedKey={filter.tank?.id}
          onChange={(key) => onChange({ ...EMPTY_FILTER, tankId: key })}
        />
        <FilterChip
          name="Area"
          options={listTankAreas(areas, tankId).map(toAreaOption)}
          selectedKey={filter.area?.id}
          isDisabled={tankId === null}
          onChange={(key) => onChange({ tankId, areaId: key, taskKey: null })}
        />
        <FilterChip
          name="Task"
          options={taskOptions}
          selectedKey={filter.taskOption?.key}
          isDisabled={areaId === null}
          onChange={(key) => onChange({ tankId, areaId, taskKey: key })}
        />

        {onClear && <Button variant="link" label="Clear" onPress={onClear} />}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: card.inset, paddingBottom: spacing.sm },
});
