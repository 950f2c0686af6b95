import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW } from '@/constants/theme';
import { useBackButton } from '@/hooks/backButton';
import { type Dialog, type PromptOptions, useDialogStore } from '@/hooks/dialogs';
import { createStyles } from '@/hooks/theme';
import { getErrorMessage } from '@/lib/errorMessages';

import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { TextField } from './TextField';

export function DialogHost(): ReactElement | null {
  const styles = useStyles();
  const dialogs = useDialogStore((state) => state.dialogs);
  if (dialogs.length === 0) return null;
  return (
    <Overlay isModal>
      {dialogs.map(({ id, options, closeDialog }, index) => (
        <View key={id} style={[styles.layer, index < dialogs.length - 1 && styles.coveredLayer]}>
          {'submitValue' in options ? (
            <PromptDialog options={options} closeDialog={closeDialog} />
          ) : (
            <DialogFrame options={options} closeDialog={closeDialog} />
          )}
        </View>
      ))}
    </Overlay>
  );
}

interface DialogFrameProps extends Omit<Dialog, 'id'> {
  confirmButton?: Partial<ButtonProps>;
  children?: ReactElement;
}

function DialogFrame({
  options,
  closeDialog,
  confirmButton,
  children,
}: DialogFrameProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top;
  const { title, message, confirmLabel, cancelLabel = t('common.cancel') } = options;
  const cancelDialog = (): void => closeDialog(false);
  useBackButton(cancelDialog);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        bounces={false}
        style={{ marginTop }}
        contentContainerStyle={styles.viewport}
      >
        <Card
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={cancelDialog}
          style={styles.dialog}
        >
          <View style={styles.group}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message && (
              <Text variant="label" color="mutedForeground">
                {message}
              </Text>
            )}
          </View>
          {children}
          <View style={styles.group}>
            <Button label={confirmLabel} onPress={() => closeDialog(true)} {...confirmButton} />
            {cancelLabel !== null && (
              <Button variant="secondary" label={cancelLabel} onPress={cancelDialog} />
            )}
          </View>
        </Card>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

interface PromptDialogProps extends Pick<Dialog, 'closeDialog'> {
  options: PromptOptions;
}

function PromptDialog({ options, closeDialog }: PromptDialogProps): ReactElement {
  const {
    inputLabel,
    initialValue = '',
    selectionLength = initialValue.length,
    maxLength,
  } = options;
  const [value, setValue] = useState(initialValue);
  const [isSelectionControlled, setIsSelectionControlled] = useState(true);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isEmpty = value.trim() === '';

  const handleChange = (text: string): void => {
    setValue(text);
    setErrorMessage(undefined);
    setIsSelectionControlled(false);
  };

  const handleSubmit = (): void => {
    if (isEmpty || isSubmitting) return;
    setIsSubmitting(true);
    options
      .submitValue(value.trim())
      .then(() => closeDialog(true))
      .catch((error: unknown) => setErrorMessage(getErrorMessage(error)))
      .finally(() => setIsSubmitting(false));
  };

  return (
    <DialogFrame
      options={options}
      closeDialog={closeDialog}
      confirmButton={{ onPress: handleSubmit, isDisabled: isEmpty, isLoading: isSubmitting }}
    >
      <TextField
        autoFocus
        label={inputLabel}
        value={value}
        maxLength={maxLength}
        selection={isSelectionControlled ? { start: 0, end: selectionLength } : undefined}
        errorMessage={errorMessage}
        returnKeyType="done"
        onChangeText={handleChange}
        onSelectionChange={() => setIsSelectionControlled(false)}
        onSubmitEditing={handleSubmit}
      />
    </DialogFrame>
  );
}

const useStyles = createStyles((palette) => ({
  layer: { position: 'absolute', inset: 0 },
  // A covered dialog stays mounted, so that it keeps its typed text.
  coveredLayer: { opacity: 0 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  viewport: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  dialog: {
    width: '100%',
    maxWidth: 340,
    gap: 18,
    padding: 22,
    borderRadius: 32,
    boxShadow: FLOATING_SHADOW,
  },
  group: { gap: 8 },
}));
