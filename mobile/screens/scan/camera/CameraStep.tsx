import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { CloseButton, CompactHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { darkPalette, fileTypeColors, radii } from '@/constants/theme';
import { useCameraAccess } from '@/hooks/scans';
import { useServices } from '@/hooks/services';
import { showToast } from '@/hooks/toasts';
import { playLightHaptic } from '@/lib/haptics';
import type { ScanDraft } from '@/lib/scan/draft';
import { MAX_PAGE_COUNT, type ScanPage } from '@/lib/scan/pages';
import type { CameraHandle } from '@/lib/services/scan/types';

import { StepBackButton } from '../StepLayout';
import { CameraControls } from './CameraControls';
import { CameraOverlay } from './CameraOverlay';

function CameraDenied(): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  return (
    <EmptyState
      tile={{ icon: 'camera' }}
      sideTiles={[
        { icon: 'receipt', tint: fileTypeColors.spreadsheet },
        { icon: 'document-text', tint: fileTypeColors.document },
      ]}
      title={t('scan.camera.deniedTitle')}
      message={t('scan.camera.deniedMessage')}
      action={{
        label: t('scan.camera.openSettings'),
        icon: 'settings-outline',
        onPress: openSystemSettings,
      }}
    />
  );
}

function CameraFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      tile={{ icon: 'warning', isWarning: true }}
      title={t('scan.camera.failedTitle')}
      message={t('scan.camera.failedMessage')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

interface CameraStepProps {
  draft: ScanDraft;
  pages: ScanPage[];
  /** The next photo replaces the page at this index and ends the step. */
  retakeIndex?: number;
  onReview: (pageIndex: number) => void;
}

export function CameraStep({ draft, pages, retakeIndex, onReview }: CameraStepProps): ReactElement {
  const { t } = useTranslation();
  const { Camera } = useServices();
  const hasAccess = useCameraAccess();
  const camera = useRef<CameraHandle>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'capturing' | 'failed'>('starting');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [firstNewIndex] = useState(pages.length);
  const capturedPage = pages.slice(firstNewIndex).at(-1);
  const isRetake = retakeIndex !== undefined;
  const isFull = !isRetake && pages.length >= MAX_PAGE_COUNT;
  const isUnavailable = hasAccess === false || state === 'failed';

  const capturePage = async (): Promise<void> => {
    if (!camera.current) return;
    setState('capturing');
    playLightHaptic();
    try {
      await draft.capturePage(
        camera.current.takePhoto,
        isRetake ? pages[retakeIndex]?.id : undefined,
      );
      if (isRetake) onReview(retakeIndex);
    } catch {
      showToast({ message: t('scan.camera.captureFailed'), isError: true });
    }
    setState('ready');
  };

  return (
    <Screen>
      <CompactHeader
        title={
          isRetake
            ? t('scan.camera.retakeTitle', { page: retakeIndex + 1 })
            : t('scan.camera.title')
        }
        leading={
          isRetake ? <StepBackButton onPress={() => onReview(retakeIndex)} /> : <CloseButton />
        }
      >
        {!isUnavailable && (
          <IconButton
            variant={isTorchOn ? 'accent' : 'header'}
            icon={isTorchOn ? 'flash' : 'flash-outline'}
            label={t(isTorchOn ? 'scan.camera.torchOff' : 'scan.camera.torchOn')}
            isDisabled={state === 'starting'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
      </CompactHeader>
      {isUnavailable ? (
        <ScrollView contentContainerStyle={styles.explanation}>
          {hasAccess ? <CameraFailure onRetry={() => setState('starting')} /> : <CameraDenied />}
        </ScrollView>
      ) : (
        <View style={styles.viewfinder}>
          {hasAccess && (
            <Camera
              ref={camera}
              isTorchOn={isTorchOn}
              onReady={() => setState('ready')}
              onError={() => setState('failed')}
            />
          )}
          <CameraOverlay
            key={capturedPage?.id}
            capturedPage={capturedPage}
            hint={
              isFull
                ? t('scan.camera.limitReached', { limit: MAX_PAGE_COUNT })
                : t('scan.camera.hint')
            }
          />
        </View>
      )}
      {(!isUnavailable || pages.length > 0) && (
        <CameraControls
          pages={isRetake ? [] : pages}
          canCapture={state === 'ready' && !isFull}
          isCapturing={state === 'capturing'}
          onCapture={capturePage}
          onReview={() => onReview(firstNewIndex)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { flexGrow: 1 },
  viewfinder: {
    flex: 1,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    overflow: 'hidden',
    backgroundColor: darkPalette.surface,
  },
});
