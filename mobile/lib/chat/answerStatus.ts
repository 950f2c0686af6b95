import type { IconName } from '@/constants/icons';
import type { Schemas } from '@/lib/api/types';
import { joinDetails } from '@/lib/formatting';
import { i18n } from '@/lib/i18n';

import type { Message } from './types';

function formatPageUsage({ usedPageCount, totalPageCount }: Schemas['Coverage']): string {
  const key = usedPageCount < totalPageCount ? 'chat.searchedPages' : 'chat.readPages';
  return i18n.t(key, { count: totalPageCount });
}

/** Returns the current phase, then a summary of the work. It is empty if there is none. */
export function formatAnswerStatus(answer: Message): string {
  const { phase, coverage, webQuery, webSearchFailed, thinkingSeconds } = answer;
  if (phase) return i18n.t(`chat.phases.${phase}`);
  return joinDetails(
    coverage && formatPageUsage(coverage),
    webQuery && !webSearchFailed && i18n.t('chat.searchedWeb'),
    thinkingSeconds !== null && i18n.t('chat.thinkingTime', { seconds: thinkingSeconds }),
  );
}

/** Returns null if every page in scope reached the model. */
export function formatPartialCoverage({ coverage, noSource }: Message): string | null {
  if (!coverage || noSource) return null;
  const { usedFileCount, totalFileCount, usedPageCount, totalPageCount } = coverage;
  if (usedFileCount < totalFileCount) {
    return i18n.t('chat.basedOnFiles', { usedCount: usedFileCount, totalCount: totalFileCount });
  }
  if (usedPageCount < totalPageCount) {
    return i18n.t('chat.basedOnPages', { usedCount: usedPageCount, totalCount: totalPageCount });
  }
  return null;
}

export interface AnswerStep {
  icon: IconName;
  title: string;
  lines: string[];
}

function formatCoverage(coverage: Schemas['Coverage']): string {
  return joinDetails(
    i18n.t('chat.fileCoverage', {
      usedCount: coverage.usedFileCount,
      count: coverage.totalFileCount,
    }),
    i18n.t('chat.pageCoverage', {
      usedCount: coverage.usedPageCount,
      count: coverage.totalPageCount,
    }),
  );
}

export function listAnswerSteps({ searchQueries, webQuery, coverage }: Message): AnswerStep[] {
  const quoteText = (text: string): string => i18n.t('chat.quotation', { text });
  const steps: AnswerStep[] = [
    {
      icon: 'search-outline',
      title: i18n.t('chat.fileQueries'),
      lines: searchQueries.map(quoteText),
    },
    {
      icon: 'globe-outline',
      title: i18n.t('chat.webQuery'),
      lines: webQuery ? [quoteText(webQuery)] : [],
    },
    {
      icon: 'documents-outline',
      title: i18n.t('chat.coverage'),
      lines: coverage ? [formatCoverage(coverage)] : [],
    },
  ];
  return steps.filter((step) => step.lines.length > 0);
}
