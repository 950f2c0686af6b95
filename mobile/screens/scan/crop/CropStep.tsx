import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Button } from '@/components/ui/Button';
import { CompactHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/connectivity';
import type { ScanDraft } from '@/lib/scan/draft';
import { type Corners, getBoundingRectangle, WHOLE_PHOTO } from '@/lib/scan/geometry';
import type { ScanPage } from '@/lib/scan/pages';

import { SizedArea } from '../SizedArea';
import { StepBackButton, StepFooter } from '../StepLayout';
import { CropEditor } from './CropEditor';

interface CropStepProps {
  draft: ScanDraft;
  page: ScanPage;
  onClose: () => void;
}

export function CropStep({ draft, page, onClose }: CropStepProps): ReactElement {
  const { t } = useTranslation();
  // Only the server corrects perspective.
  const isRectangular = !useIsOnline();
  const [editedCorners, setEditedCorners] = useState<Corners>();
  const corners = editedCorners ?? page.corners;

  const applyCrop = (): void => {
    if (editedCorners) draft.cropPage(page.id, editedCorners);
    onClose();
  };

  return (
    <Screen isGrouped>
      <CompactHeader title={t('scan.crop.title')} leading={<StepBackButton onPress={onClose} />} />
      <OfflineBanner message={t('scan.crop.offline')} />
      <SizedArea style={styles.editor}>
        {(bounds) => (
          <CropEditor
            photo={page.photo}
            bounds={bounds}
            corners={isRectangular ? getBoundingRectangle(corners) : corners}
            isRectangular={isRectangular}
            onChange={setEditedCorners}
          />
        )}
      </SizedArea>
      <Text variant="label" color="mutedForeground" align="center" style={styles.hint}>
        {t('scan.crop.hint')}
      </Text>
      <StepFooter>
        <Button
          variant="secondary"
          label={t('scan.crop.wholePhoto')}
          onPress={() => setEditedCorners(WHOLE_PHOTO)}
          style={styles.button}
        />
        <Button label={t('common.done')} onPress={applyCrop} style={styles.button} />
      </StepFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps the handles away from the system's edge gestures.
  editor: { marginHorizontal: 12 },
  hint: { paddingBottom: 8 },
  button: { flex: 1, paddingHorizontal: 8 },
});
