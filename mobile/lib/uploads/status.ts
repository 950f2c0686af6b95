import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import { translateErrorCode } from '@/lib/errorMessages';
import { formatBytes, joinDetails } from '@/lib/formatting';
import { i18n } from '@/lib/i18n';

import type { ByteCounts, UploadSummary } from './summary';
import type { Upload, UploadErrorCode } from './types';

export interface SummaryStatus {
  icon: IconName;
  tone: Tone;
  title: string;
  details: string;
  /** From 0 to 1. Absent if no upload is pending. */
  progress?: number;
}

export function translateUploadError(code: UploadErrorCode = 'internal_error'): string {
  return code === 'copy_failed' || code === 'copy_changed'
    ? i18n.t(`uploads.errors.${code}`)
    : translateErrorCode(code);
}

/** Names a shared unit once, as in "29.8 of 48 MB". */
function formatByteProgress({ sentBytes, sizeBytes }: ByteCounts): string {
  const total = formatBytes(sizeBytes);
  if (sentBytes === 0) return total;
  const sent = formatBytes(sentBytes);
  const [sentValue, sentUnit] = sent.split(/\s/);
  const [, totalUnit] = total.split(/\s/);
  return i18n.t('uploads.byteProgress', { sent: sentUnit === totalUnit ? sentValue : sent, total });
}

function formatTimeLeft(seconds: number): string {
  if (seconds < 60) return i18n.t('uploads.secondsLeft', { seconds });
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return i18n.t('uploads.minutesLeft', { minutes });
  return i18n.t('uploads.hoursLeft', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

function describeRetry({ errorCode }: Upload, seconds: number): string {
  return joinDetails(
    i18n.t(errorCode === 'server_storage_full' ? 'uploads.serverFull' : 'uploads.interrupted'),
    i18n.t('uploads.retryCountdown', { seconds }),
  );
}

export function describeUpload(upload: Upload, isOnline: boolean, retrySeconds: number): string {
  const byteProgress = formatByteProgress(upload);
  switch (upload.state) {
    case 'preparing':
      return i18n.t('uploads.preparing');
    case 'uploading':
      return joinDetails(
        byteProgress,
        upload.remainingSeconds ? formatTimeLeft(upload.remainingSeconds) : null,
      );
    case 'paused':
      return joinDetails(i18n.t('uploads.paused'), byteProgress);
    case 'failed':
      return translateUploadError(upload.errorCode);
    case 'done':
      return upload.isRelocated
        ? i18n.t('uploads.relocated')
        : joinDetails(i18n.t('uploads.uploaded'), formatBytes(upload.sizeBytes));
    default:
      return isOnline && retrySeconds > 0
        ? describeRetry(upload, retrySeconds)
        : joinDetails(i18n.t('uploads.queued'), byteProgress);
  }
}

export function describeSummary(summary: UploadSummary, isOnline: boolean): SummaryStatus {
  const { activeCount, pausedCount, failedCount, doneCount, progress } = summary;
  const details =
    failedCount > 0
      ? i18n.t('uploads.failedCount', { count: failedCount })
      : formatByteProgress(summary);
  if (activeCount > 0 && (!isOnline || summary.isStalled)) {
    const title = i18n.t('uploads.summaryWaiting', { count: activeCount });
    return { icon: 'hourglass-outline', tone: 'neutral', title, details, progress };
  }
  if (activeCount > 0) {
    const title = i18n.t('uploads.summaryActive', { count: activeCount });
    return { icon: 'arrow-up', tone: 'accent', title, details, progress };
  }
  if (pausedCount > 0) {
    const title = i18n.t('uploads.summaryPaused', { count: pausedCount });
    return { icon: 'pause', tone: 'neutral', title, details, progress };
  }
  if (failedCount > 0) {
    const title = i18n.t('uploads.summaryFailed', { count: failedCount });
    return { icon: 'warning', tone: 'warning', title, details: i18n.t('uploads.needsAttention') };
  }
  const title = i18n.t('uploads.summaryDone', { count: doneCount });
  return { icon: 'checkmark', tone: 'success', title, details: formatBytes(summary.sizeBytes) };
}
