import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CloseButton, CompactHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { GUTTER } from '@/constants/theme';
import { useIsOnline } from '@/hooks/connectivity';
import { showDialog } from '@/hooks/dialogs';
import { playLightHaptic } from '@/lib/haptics';
import type { ScanDraft } from '@/lib/scan/draft';
import { needsRetry, type ScanPage } from '@/lib/scan/pages';

import { SizedArea } from '../SizedArea';
import { StepBackButton, StepFooter } from '../StepLayout';
import { PageCarousel } from './PageCarousel';
import { PageToolbar } from './PageToolbar';
import { ThumbnailList } from './ThumbnailList';

interface ReviewBannerProps {
  draft: ScanDraft;
  pages: ScanPage[];
  /** The selected page. */
  page: ScanPage;
}

function ReviewBanner({ draft, pages, page }: ReviewBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const failedIndex = pages.findIndex(({ renderState }) => renderState === 'failed');
  const retryAction = { label: t('common.retry'), onPress: () => draft.retryPages() };
  if (failedIndex >= 0) {
    const message = t('scan.review.renderFailed', { page: failedIndex + 1 });
    return <Banner message={message} action={retryAction} style={styles.banner} />;
  }
  if (pages.some(needsRetry)) {
    if (!isOnline) return <OfflineBanner message={t('scan.review.offline')} />;
    return (
      <Banner message={t('scan.review.notCorrected')} action={retryAction} style={styles.banner} />
    );
  }
  if (page.detectionState !== 'notFound') return null;
  return (
    <Banner
      icon="information-circle"
      message={t('scan.detection.notFound')}
      style={styles.banner}
    />
  );
}

interface ReviewStepProps extends ReviewBannerProps {
  onSelect: (pageIndex: number) => void;
  onOpenStep: (step: 'camera' | 'retake' | 'crop' | 'save') => void;
}

export function ReviewStep({
  draft,
  pages,
  page,
  onSelect,
  onOpenStep,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const selectedIndex = pages.indexOf(page);
  const selection = { pages, selectedIndex, onSelect };

  const movePage = (fromIndex: number, toIndex: number): void => {
    draft.movePage(fromIndex, toIndex);
    onSelect(toIndex);
    playLightHaptic();
  };
  const deletePage = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: t('scan.review.deleteTitle', { page: selectedIndex + 1 }),
      message: t('scan.review.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    draft.deletePage(page.id);
    if (pages.length === 1) onOpenStep('camera');
  };

  return (
    <Screen isGrouped>
      <CompactHeader
        title={t('scan.review.title')}
        subtitle={t('scan.review.position', { page: selectedIndex + 1, pageCount: pages.length })}
        leading={<StepBackButton onPress={() => onOpenStep('camera')} />}
      >
        <CloseButton />
      </CompactHeader>
      <ReviewBanner draft={draft} pages={pages} page={page} />
      <SizedArea>
        {(size) => <PageCarousel key={size.width} size={size} {...selection} />}
      </SizedArea>
      <ThumbnailList {...selection} onMove={movePage} onAdd={() => onOpenStep('camera')} />
      <PageToolbar
        pageIndex={selectedIndex}
        pageCount={pages.length}
        onCrop={() => onOpenStep('crop')}
        onRotate={() => draft.rotatePage(page)}
        onMove={(toIndex) => movePage(selectedIndex, toIndex)}
        onRetake={() => onOpenStep('retake')}
        onDelete={() => void deletePage()}
      />
      <StepFooter>
        <Button
          label={t('scan.review.continue')}
          onPress={() => onOpenStep('save')}
          style={styles.button}
        />
      </StepFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: GUTTER },
  button: { flex: 1 },
});
