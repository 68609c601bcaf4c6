import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Menu } from 'react-native-paper';

import { useTheme } from '../../theme/ThemeProvider';
import { maxFontScale, radius, spacing } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { Icon, type IconName } from '../Icon';

export interface MenuAction {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

export function OverflowMenu({ actions }: { actions: readonly MenuAction[] }): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const button = <IconButton icon="dots-horizontal" label="More" onPress={() => setIsOpen(true)} />;
  // Unmounting closes the menu at once, so it never overlaps the dialog or screen that it opens.
  if (!isOpen) return button;
  return (
    <Menu
      visible
      onDismiss={() => setIsOpen(false)}
      anchor={button}
      anchorPosition="bottom"
      contentStyle={styles.menu}
    >
      <View role="menu">
        {actions.map(({ label, icon, onPress, isDestructive }) => {
          const color = isDestructive ? 'error' : 'text';
          return (
            <Menu.Item
              key={label}
              title={label}
              style={styles.item}
              leadingIcon={() => <Icon name={icon} size="lg" color={color} />}
              titleStyle={{ color: colors[color] }}
              titleMaxFontSizeMultiplier={maxFontScale.display}
              rippleColor={colors.pressed}
              onPress={() => {
                setIsOpen(false);
                onPress();
              }}
            />
          );
        })}
      </View>
    </Menu>
  );
}

const styles = StyleSheet.create({
  menu: { borderRadius: radius.lg },
  item: { paddingHorizontal: spacing.md },
});
