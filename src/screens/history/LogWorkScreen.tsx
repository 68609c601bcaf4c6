import type { ReactElement } from 'react';

import { ActionField } from '../../components/forms/ActionField';
import { EntryFields } from '../../components/forms/EntryFields';
import { FormScreen } from '../../components/forms/FormScreen';
import {
  getInitialLocation,
  LocationFields,
  validateLocation,
} from '../../components/forms/LocationFields';
import { validateWorkLog, type WorkLogInput } from '../../domain/validation';
import { useActions, usePlan } from '../../hooks/appContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';

const BLANK_INPUT: WorkLogInput = { action: '', dateTime: null, note: '' };

export function LogWorkScreen({ route }: ScreenProps<'LogWork'>): ReactElement {
  const { logWork } = useActions();
  const getCurrentTime = useCurrentTime();
  const form = useForm({
    initialValues: { ...BLANK_INPUT, ...getInitialLocation(usePlan(), route.params.areaId) },
    validateValues: (values) => ({
      ...validateLocation(values),
      ...validateWorkLog(values, getCurrentTime()),
    }),
    saveValues: (values) => logWork(values.areaId ?? '', values),
  });
  const { values, setValues, errors } = form;
  return (
    <FormScreen title="Log work" form={form}>
      <LocationFields location={values} error={errors.location} onChange={setValues} />
      <ActionField
        value={values.action}
        error={errors.action}
        onChange={(action) => setValues({ action })}
      />
      <EntryFields values={values} onChange={setValues} />
    </FormScreen>
  );
}
