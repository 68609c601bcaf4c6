import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CheckMark } from '../../components/controls/CheckMark';
import { Touchable } from '../../components/controls/Touchable';
import { SCENES } from '../../components/covers/scenes';
import { TankCover } from '../../components/covers/TankCover';
import { COVER_IDS, type CoverId } from '../../domain/records';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { border, radius, size, spacing } from '../../theme/tokens';

interface Props {
  coverId: CoverId;
  onChange: (coverId: CoverId) => void;
}

export function CoverPicker({ coverId, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Cover" style={styles.grid}>
      {COVER_IDS.map((id) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === coverId}
          aria-label={`${SCENES[id].name} cover`}
          onPress={() => onChange(id)}
          style={[styles.option, id === coverId && styles.selected]}
        >
          <TankCover coverId={id} style={styles.cover} />
          {id === coverId && (
            <View style={styles.check}>
              <CheckMark shape="square" isChecked />
            </View>
          )}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  option: {
    flexBasis: '33%',
    flexGrow: 1,
    padding: spacing.xxs,
    borderRadius: radius.lg,
    borderWidth: border.thick,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.accent },
  cover: { height: size.thumbnailHeight, borderRadius: radius.md },
  check: { position: 'absolute', top: spacing.xsm, right: spacing.xsm },
}));
