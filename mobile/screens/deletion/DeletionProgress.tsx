import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { DeletionRequest } from '@/hooks/deletion';
import { createStyles } from '@/hooks/theme';
import { formatDateTime } from '@/lib/formatting';

import { DeletionHeading } from './DeletionHeading';

const STATES = ['received', 'processing', 'completed'] as const;

interface StateRowProps {
  state: DeletionRequest['state'];
  currentState: DeletionRequest['state'];
  details: string;
}

function StateRow({ state, currentState, details }: StateRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isReached = STATES.indexOf(state) <= STATES.indexOf(currentState);
  const isRunning = state === 'processing' && currentState === 'processing';
  const hasNextState = state !== 'completed';
  return (
    <View accessible role="listitem" aria-selected={state === currentState} style={styles.row}>
      <View style={styles.indicator}>
        {isRunning ? (
          <Spinner color="accent" />
        ) : (
          <Icon
            name={isReached ? 'checkmark-circle' : 'ellipse-outline'}
            color={isReached ? 'success' : 'mutedForeground'}
            size={24}
          />
        )}
        {hasNextState && <View style={styles.connector} />}
      </View>
      <View style={[styles.labels, hasNextState && styles.spacedLabels]}>
        <Text weight="semibold" color={isReached ? 'foreground' : 'mutedForeground'}>
          {t(`account.deletion.states.${state}`)}
        </Text>
        <Text variant="label" color="mutedForeground">
          {details}
        </Text>
      </View>
    </View>
  );
}

interface DeletionProgressProps {
  request: DeletionRequest;
  email: string;
}

export function DeletionProgress({ request, email }: DeletionProgressProps): ReactElement {
  const { t } = useTranslation();
  const detailsByState = {
    received: formatDateTime(request.requestedAt, {
      day: 'numeric',
      month: 'long',
      hour: 'numeric',
      minute: '2-digit',
    }),
    processing: t('account.deletion.processingDetails'),
    completed: t('account.deletion.completedDetails', { email }),
  };
  return (
    <>
      <DeletionHeading
        title={t('account.deletion.progressHeading')}
        message={t('account.deletion.progressMessage')}
      />
      <Card role="list">
        {STATES.map((state) => (
          <StateRow
            key={state}
            state={state}
            currentState={request.state}
            details={detailsByState[state]}
          />
        ))}
      </Card>
    </>
  );
}

const useStyles = createStyles((palette) => ({
  row: { flexDirection: 'row', gap: 12 },
  indicator: { width: 24, alignItems: 'center' },
  connector: {
    width: 2,
    flex: 1,
    marginVertical: 4,
    borderRadius: 1,
    backgroundColor: palette.border,
  },
  labels: { flex: 1 },
  spacedLabels: { paddingBottom: 20 },
}));
