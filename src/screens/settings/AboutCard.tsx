import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { CardSlice, CardStrip } from '../../components/layout/Card';
import { Text } from '../../components/Text';
import { useAppContext } from '../../hooks/appContext';
import { card, spacing } from '../../theme/tokens';

const STATEMENTS: readonly { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'cellphone-lock',
    title: 'Only on this phone',
    text: 'Your data is only on this phone. Nothing is collected, shared or backed up. If you delete the app, your data is deleted with it.',
  },
  {
    icon: 'notebook-outline',
    title: 'A planner and a record',
    text: 'Tankwell does not monitor water, judge animal health or control equipment.',
  },
];

export function AboutCard(): ReactElement {
  const { appVersion } = useAppContext().services;
  return (
    <>
      <CardStrip title="About Tankwell" tone="neutral" detail={`Version ${appVersion}`} />
      <CardSlice isLast style={styles.body}>
        {STATEMENTS.map(({ icon, title, text }) => (
          <View key={title} style={styles.statement}>
            <Icon name={icon} size="lg" color="link" />
            <View style={styles.text}>
              <Text variant="rowTitle">{title}</Text>
              <Text variant="note" color="textSecondary">
                {text}
              </Text>
            </View>
          </View>
        ))}
      </CardSlice>
    </>
  );
}

const styles = StyleSheet.create({
  body: { padding: spacing.md, gap: spacing.md },
  statement: { flexDirection: 'row', gap: card.rowGap },
  text: { flex: 1 },
});
