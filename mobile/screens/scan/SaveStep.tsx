import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormGroup, FormRow } from '@/components/ui/FormGroup';
import { CompactHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { joinDetails } from '@/lib/formatting';
import { MAX_SCAN_NAME_LENGTH, PDF_EXTENSION } from '@/lib/scan/names';
import type { ScanPage } from '@/lib/scan/pages';

import { PageImage } from './PageImage';
import type { SaveForm } from './saveForm';
import { StepBackButton, StepFooter } from './StepLayout';

const PREVIEW_BOUNDS = { width: 150, height: 150 };
const PREVIEW_STYLES = [
  { zIndex: 1 },
  { transform: [{ translateX: 36 }, { rotate: '8deg' }, { scale: 0.9 }] },
  { transform: [{ translateX: -36 }, { rotate: '-8deg' }, { scale: 0.9 }] },
];

function DocumentPreview({ pages }: { pages: ScanPage[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.preview}>
        {pages.slice(0, PREVIEW_STYLES.length).map((page, index) => (
          <View key={page.id} style={[styles.previewPage, PREVIEW_STYLES[index]]}>
            <PageImage page={page} bounds={PREVIEW_BOUNDS} />
          </View>
        ))}
      </View>
      <Text variant="caption" color="mutedForeground" align="center">
        {joinDetails('PDF', t('common.pageCount', { count: pages.length }))}
      </Text>
    </View>
  );
}

interface SaveStepProps {
  pages: ScanPage[];
  form: SaveForm;
  onBack: () => void;
}

export function SaveStep({ pages, form, onBack }: SaveStepProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isSaving = form.status === 'pending' || form.status === 'success';
  const renderedCount = pages.filter((page) => page.renderState !== 'pending').length;
  const progress = { page: Math.min(renderedCount + 1, pages.length), pageCount: pages.length };
  return (
    <Screen isGrouped>
      <CompactHeader
        title={t('scan.save.title')}
        leading={<StepBackButton onPress={onBack} isDisabled={isSaving} />}
      />
      <OfflineBanner message={t('scan.save.offline')} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollContent>
          {form.status === 'error' && <Banner message={t('scan.save.failed')} />}
          {!isKeyboardVisible && <DocumentPreview pages={pages} />}
          <TextField
            label={t('drive.nameLabel')}
            value={form.name}
            onChangeText={form.setName}
            maxLength={MAX_SCAN_NAME_LENGTH}
            errorMessage={form.isNameValid ? null : t('errors.invalid_name')}
            readOnly={isSaving}
            selectTextOnFocus
            returnKeyType="done"
            accessory={
              <Text color="mutedForeground" style={styles.extension}>
                {PDF_EXTENSION}
              </Text>
            }
          />
          <FormGroup footer={t('scan.save.footer')}>
            <FormRow
              icon="folder-outline"
              label={t('scan.save.folder')}
              value={form.folderName}
              onPress={isSaving ? undefined : form.changeFolder}
            />
          </FormGroup>
        </ScrollContent>
        <StepFooter>
          <Button
            label={isSaving ? t('scan.save.progress', progress) : t('common.save')}
            onPress={form.saveScan}
            isDisabled={!form.isNameValid}
            isLoading={isSaving}
            style={styles.fill}
          />
        </StepFooter>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  preview: { height: PREVIEW_BOUNDS.height + 20, alignItems: 'center', justifyContent: 'center' },
  previewPage: { position: 'absolute' },
  extension: { paddingRight: 12 },
});
