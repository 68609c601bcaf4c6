import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipBar } from '../../components/controls/Chip';
import { useAppState } from '../../hooks/appContext';
import { spacing } from '../../theme/tokens';

interface Props {
  tankId: string | null;
  onChange: (tankId: string | null) => void;
}

export const TankChips = memo(function TankChips({ tankId, onChange }: Props): ReactElement {
  const tanks = useAppState((state) => state.tanks);
  return (
    <View style={styles.container}>
      <ChipBar>
        <Chip
          fill="card"
          label="All tanks"
          isSelected={tankId === null}
          onPress={() => onChange(null)}
        />
        {tanks
          .filter((tank) => !tank.isPaused)
          .map(({ id, name }) => (
            <Chip
              key={id}
              fill="card"
              label={name}
              isSelected={id === tankId}
              onPress={() => onChange(id)}
            />
          ))}
      </ChipBar>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.sm },
});
