import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { findRecord, type Plan } from '../../domain/records';
import { listTankAreas } from '../../domain/summaries';
import type { FieldErrors } from '../../domain/validation';
import { usePlan } from '../../hooks/appContext';
import { useLastDefined } from '../../hooks/useLastDefined';
import { formatLocation } from '../../strings/phrases';
import { Button } from '../controls/Button';
import { OptionSheet } from '../overlays/OptionSheet';
import { toAreaOption, toTankOption } from '../overlays/recordOptions';
import { FieldError } from './FieldError';
import { FieldRow } from './FieldRow';

interface Location {
  tankId: string | null;
  areaId: string | null;
}

/** Returns the location of `areaId`, or else the only tank if there is just one. */
export function getInitialLocation(plan: Plan, areaId: string | undefined): Location {
  const area = findRecord(plan.areas, areaId);
  const onlyTank = plan.tanks.length === 1 ? plan.tanks[0] : undefined;
  return { tankId: area?.tankId ?? onlyTank?.id ?? null, areaId: area?.id ?? null };
}

export function describeLocation(plan: Plan, { tankId, areaId }: Location): string | undefined {
  const tank = findRecord(plan.tanks, tankId);
  const area = findRecord(plan.areas, areaId);
  return tank && area && formatLocation(area.name, tank.name);
}

export function validateLocation({ tankId, areaId }: Location): FieldErrors<'location'> {
  const message = tankId === null ? 'Pick a tank and an area' : 'Pick an area';
  return { location: areaId === null ? message : undefined };
}

interface Props {
  location: Location;
  error: string | undefined;
  onChange: (location: Location) => void;
}

export function LocationFields({ location, error, onChange }: Props): ReactElement {
  const navigation = useNavigation();
  const plan = usePlan();
  const [openStep, setOpenStep] = useState<'tank' | 'area'>();
  const isTankStep = useLastDefined(openStep) === 'tank';
  const tank = findRecord(plan.tanks, location.tankId);
  const area = findRecord(plan.areas, location.areaId);

  const selectTank = (tankId: string | null): void => {
    onChange({ tankId, areaId: tankId === location.tankId ? location.areaId : null });
    setOpenStep('area');
  };
  const selectArea = (areaId: string | null): void => {
    onChange({ tankId: location.tankId, areaId });
    setOpenStep(undefined);
  };
  const addArea = (tankId: string): void => {
    setOpenStep(undefined);
    navigation.navigate('AreaForm', { tankId });
  };

  return (
    <View>
      <FieldRow
        icon="fishbowl-outline"
        label="Tank"
        value={tank?.name ?? 'Pick a tank'}
        valueColor={tank ? 'text' : 'link'}
        onPress={() => setOpenStep('tank')}
      />
      <FieldRow
        icon="shape-outline"
        label="Area"
        value={area?.name ?? 'Pick an area'}
        valueColor={area ? 'text' : 'link'}
        isDisabled={!tank}
        onPress={() => setOpenStep('area')}
      />
      <FieldError message={error} />
      <OptionSheet
        title={isTankStep ? 'Pick a tank' : 'Pick an area'}
        isVisible={openStep !== undefined}
        onClose={() => setOpenStep(undefined)}
        options={
          isTankStep
            ? plan.tanks.map(toTankOption)
            : listTankAreas(plan.areas, location.tankId).map(toAreaOption)
        }
        selectedKey={isTankStep ? location.tankId : location.areaId}
        onSelect={isTankStep ? selectTank : selectArea}
        footer={
          !isTankStep &&
          tank && <Button icon="plus" label="Add area" onPress={() => addArea(tank.id)} />
        }
      />
    </View>
  );
}
