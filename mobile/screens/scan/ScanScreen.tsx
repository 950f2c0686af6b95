import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackButton } from '@/hooks/backButton';
import { useIsOnline } from '@/hooks/connectivity';
import { showDialog } from '@/hooks/dialogs';
import { useScanDraft } from '@/hooks/scans';
import type { RootScreenProps } from '@/lib/routes';

import { CameraStep } from './camera/CameraStep';
import { CropStep } from './crop/CropStep';
import { ReviewStep } from './review/ReviewStep';
import { useSaveForm } from './saveForm';
import { SaveStep } from './SaveStep';

type Step = 'camera' | 'review' | 'retake' | 'crop' | 'save';

export function ScanScreen({ navigation, route }: RootScreenProps<'Scan'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { pages: restoredPages, ...initialTarget } = route.params;
  const [target, setTarget] = useState(initialTarget);
  const { draft, pages, finishScan } = useScanDraft(target, restoredPages);
  const form = useSaveForm(draft, target, setTarget);
  const [step, setStep] = useState<Step>(restoredPages ? 'review' : 'camera');
  const [selectedIndex, setSelectedIndex] = useState(0);
  const pageIndex = Math.min(selectedIndex, pages.length - 1);
  const page = pages[pageIndex];
  const isSaving = form.status === 'pending';
  const isSaved = form.status === 'success';

  const openReview = (index: number): void => {
    setSelectedIndex(index);
    setStep('review');
  };
  const openPreviousStep = (): void => {
    if (!isSaving) setStep(step === 'review' ? 'camera' : 'review');
  };
  useBackButton(openPreviousStep, isFocused && step !== 'camera');

  usePreventRemove(pages.length > 0 && !isSaved, async ({ data }) => {
    const isConfirmed = await showDialog({
      title: t('scan.discard.title'),
      message: t('scan.discard.message', { count: pages.length }),
      confirmLabel: t('scan.discard.confirm'),
      cancelLabel: t('scan.discard.cancel'),
    });
    if (!isConfirmed) return;
    finishScan();
    navigation.dispatch(data.action);
  });

  // This effect follows `usePreventRemove`, which would otherwise still ask for confirmation.
  const closeSavedScan = useEffectEvent(() => {
    finishScan();
    form.openTargetFolder();
  });
  useEffect(() => {
    if (isSaved) closeSavedScan();
  }, [isSaved]);

  // A retry replaces the pages' files, so it must not start while the PDF is being built.
  useEffect(() => {
    if (isOnline && !isSaving && !isSaved) draft.retryPages();
  }, [draft, isOnline, isSaving, isSaved]);

  if (step === 'camera' || !page) {
    return <CameraStep draft={draft} pages={pages} onReview={openReview} />;
  }
  switch (step) {
    case 'retake':
      return (
        <CameraStep draft={draft} pages={pages} retakeIndex={pageIndex} onReview={openReview} />
      );
    case 'review':
      return (
        <ReviewStep
          draft={draft}
          pages={pages}
          page={page}
          onSelect={setSelectedIndex}
          onOpenStep={setStep}
        />
      );
    case 'crop':
      return <CropStep draft={draft} page={page} onClose={openPreviousStep} />;
    case 'save':
      return <SaveStep pages={pages} form={form} onBack={openPreviousStep} />;
  }
}
