import { useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';

import { AreaTile } from '../../components/AreaTile';
import { FormScreen } from '../../components/forms/FormScreen';
import { FormSection } from '../../components/forms/FormSection';
import { TextAreaSection } from '../../components/forms/TextAreaSection';
import { TextField } from '../../components/forms/TextField';
import { CheckboxRow } from '../../components/rows/CheckboxRow';
import { Text } from '../../components/Text';
import type { ChangeSet } from '../../domain/changeSet';
import { toggleItem } from '../../domain/collections';
import { findRecord, PRESET_AREA_NAMES } from '../../domain/records';
import { suggestCover } from '../../domain/suggestions';
import { MAX_LENGTH, validateTank } from '../../domain/validation';
import { useActions, useAppState } from '../../hooks/appContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { CoverPicker } from './CoverPicker';

const TITLES = { create: 'New tank', edit: 'Edit tank', duplicate: 'Duplicate tank' };

export function TankFormScreen({
  navigation,
  route: { params },
}: ScreenProps<'TankForm'>): ReactElement {
  const actions = useActions();
  const tanks = useAppState((state) => state.tanks);
  const source = params.mode === 'create' ? undefined : findRecord(tanks, params.tankId);
  const descriptionInput = useRef<TextInput>(null);

  const form = useForm({
    initialValues: {
      name: params.mode === 'duplicate' ? `${source?.name} copy` : (source?.name ?? ''),
      description: source?.description ?? '',
      coverId: params.mode === 'edit' && source ? source.coverId : suggestCover(tanks),
      areaNames: PRESET_AREA_NAMES,
    },
    validateValues: validateTank,
    saveValues: ({ areaNames, ...input }) => {
      if (params.mode === 'create') {
        return actions.createTank(
          input,
          PRESET_AREA_NAMES.filter((name) => areaNames.includes(name)),
        );
      }
      return (params.mode === 'edit' ? actions.updateTank : actions.duplicateTank)(
        params.tankId,
        input,
      );
    },
  });
  const { values, setValues, errors } = form;

  const openNewTank = ({ tanks: changes }: ChangeSet): void =>
    navigation.replace('TankDetail', { tankId: changes?.save[0]?.id ?? '' });

  return (
    <FormScreen
      title={TITLES[params.mode]}
      form={form}
      onSaved={params.mode === 'edit' ? undefined : openNewTank}
    >
      <View>
        <Text variant="meta" color="textSecondary">
          Name
        </Text>
        <TextField
          isTitle
          label="Name"
          placeholder="e.g. Living room"
          autoFocus={params.mode !== 'edit'}
          selectTextOnFocus={params.mode === 'duplicate'}
          autoCapitalize="sentences"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => descriptionInput.current?.focus()}
          maxCodePoints={MAX_LENGTH.tankName}
          value={values.name}
          error={errors.name}
          onChangeText={(name) => setValues({ name })}
        />
      </View>
      {params.mode === 'duplicate' && (
        <Text variant="note" color="textSecondary">
          {`The new tank gets the areas and unfinished tasks of ${source?.name}. It starts with no history and nothing overdue.`}
        </Text>
      )}
      <TextAreaSection
        ref={descriptionInput}

        label="Description"
        placeholder="e.g. 120 L planted community"
        maxCodePoints={MAX_LENGTH.description}
        value={values.description}
        onChangeText={(description) => setValues({ description })}
      />
      <FormSection title="Cover">
        <CoverPicker coverId={values.coverId} onChange={(coverId) => setValues({ coverId })} />
      </FormSection>
      {params.mode === 'create' && (
        <FormSection
          title="Areas"
          hint="The parts of the tank that you look after. You can add more later."
        >
          <View>
            {PRESET_AREA_NAMES.map((name) => (
              <CheckboxRow
                key={name}
                label={name}
                isChecked={values.areaNames.includes(name)}
                onToggle={() => setValues({ areaNames: toggleItem(values.areaNames, name) })}
                trailing={<AreaTile areaName={name} />}
              >
                <Text variant="rowTitle">{name}</Text>
              </CheckboxRow>
            ))}
          </View>
        </FormSection>
      )}
    </FormScreen>
  );
}
