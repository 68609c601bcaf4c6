import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ChangeSet } from '../../domain/changeSet';
import type { FormStatus } from '../../hooks/useForm';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { maxFontScale, size, spacing } from '../../theme/tokens';
import { AlertCallout } from '../Callout';
import { Button } from '../controls/Button';
import type { IconName } from '../Icon';
import { Footer } from '../layout/Footer';
import { Text } from '../Text';
import { DiscardGuard } from './DiscardGuard';

/** Room between the focused field and the keyboard for the field's error and counter. */
const ERROR_CLEARANCE = size.touchTarget + spacing.md;

/** Fits Cancel at the largest text size. */
const MIN_HEADER_SIDE_WIDTH = 96;

interface Props {
  title: string;
  form: FormStatus;
  /** Runs once after a successful save. It defaults to going back. */
  onSaved?: (changeSet: ChangeSet) => void;
  /** Submits with a large button at the bottom instead of Save in the header. */
  footerButton?: { label: string; icon: IconName; isDisabled?: boolean };
  isModal?: boolean;
  /** Lets the screen leave without asking, because its record no longer exists. */
  isRecordDeleted?: boolean;
  children: ReactNode;
}

export function FormScreen(props: Props): ReactElement {
  const { title, form, onSaved, footerButton, isModal, isRecordDeleted, children } = props;
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const isOpen = form.result === null && !isRecordDeleted;
  const message = form.isBlocked ? 'Not saved. Check the marked fields.' : form.failureMessage;

  const leaveScreen = useEffectEvent((result: ChangeSet) =>
    onSaved ? onSaved(result) : navigation.goBack(),
  );
  useEffect(() => {
    if (form.result) leaveScreen(form.result);
  }, [form.result]);

  // An iOS modal is a sheet that starts below the status bar.
  const paddingTop = isModal && Platform.OS === 'ios' ? spacing.xs : insets.top;
  return (
    // The root portal host is behind an iOS modal, so the form hosts its own dialogs and sheets.
    <Portal.Host>
      <View
        style={[
          styles.screen,
          { paddingTop, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <View style={styles.header}>
          <View style={styles.headerStart}>
            <Button variant="plain" label="Cancel" onPress={navigation.goBack} />
          </View>
          <Text
            role="heading"
            variant="bodyStrong"
            maxFontSizeMultiplier={maxFontScale.compact}
            style={styles.title}
          >
            {title}
          </Text>
          <View style={styles.headerEnd}>
            {!footerButton && (
              <Button variant="save" label="Save" onPress={form.submitForm} style={styles.save} />
            )}
          </View>
        </View>
        {message !== undefined && <AlertCallout message={message} style={styles.alert} />}
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + ERROR_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          contentContainerStyle={[
            styles.content,
            !footerButton && { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
        {footerButton && (
          <KeyboardStickyView offset={{ opened: insets.bottom }}>
            <Footer
              style={styles.footer}
              onLayout={({ nativeEvent }) =>
                setFooterHeight(nativeEvent.layout.height - insets.bottom)
              }
            >
              <Button variant="primary" {...footerButton} onPress={form.submitForm} />
            </Footer>
          </KeyboardStickyView>
        )}
      </View>
      <DiscardGuard
        hasUnsavedChanges={isOpen && form.isDirty}
        isSaving={isOpen && form.isSubmitted}
      />
    </Portal.Host>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xsm,
  },
  headerStart: { flex: 1, alignItems: 'flex-start', minWidth: MIN_HEADER_SIDE_WIDTH },
  headerEnd: { flex: 1, alignItems: 'flex-end', minWidth: MIN_HEADER_SIDE_WIDTH },
  save: { minWidth: size.touchTarget + spacing.lg, marginRight: spacing.md - spacing.xsm },
  title: { flexShrink: 1, textAlign: 'center' },
  alert: { marginHorizontal: spacing.md, marginVertical: spacing.xs },
  content: { padding: spacing.md, paddingTop: spacing.sm, gap: spacing.md },
  footer: { backgroundColor: colors.card },
}));
