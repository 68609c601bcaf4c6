import { useState, type ReactElement } from 'react';

import { FormScreen } from '../../components/forms/FormScreen';
import { SuggestedNameField } from '../../components/forms/SuggestedNameField';
import { findRecord } from '../../domain/records';
import { suggestAreaNames } from '../../domain/suggestions';
import { listTankAreas } from '../../domain/summaries';
import { MAX_LENGTH, validateArea } from '../../domain/validation';
import { useActions, usePlan } from '../../hooks/appContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';

export function AreaFormScreen({ route }: ScreenProps<'AreaForm'>): ReactElement {
  const { tankId, areaId } = route.params;
  const { createArea, renameArea } = useActions();
  const { tanks, areas } = usePlan();
  const otherAreas = listTankAreas(areas, tankId).filter((area) => area.id !== areaId);
  // Computed once, so that the chips do not move while the form saves and closes.
  const [suggestions] = useState(() => suggestAreaNames(areas, otherAreas));
  const form = useForm({
    initialValues: { name: findRecord(areas, areaId)?.name ?? '' },
    validateValues: ({ name }) => validateArea(name, otherAreas),
    saveValues: ({ name }) => (areaId ? renameArea(areaId, name) : createArea(tankId, name)),
  });
  return (
    <FormScreen title={areaId ? 'Rename area' : 'New area'} form={form}>
      <SuggestedNameField
        label="Name"
        caption={`Name of the area in ${findRecord(tanks, tankId)?.name}`}
        placeholder="e.g. Substrate"
        suggestions={suggestions}
        maxCodePoints={MAX_LENGTH.areaName}
        value={form.values.name}
        error={form.errors.name}
        onChange={(name) => form.setValues({ name })}
      />
    </FormScreen>
  );
}
