import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, radii } from '@/constants/theme';
import { useIsOnline } from '@/hooks/connectivity';
import { createStyles } from '@/hooks/theme';
import { type AnswerStep, formatAnswerStatus, listAnswerSteps } from '@/lib/chat/answerStatus';
import type { Message } from '@/lib/chat/types';

const ACTIVITY_ANIMATION = {
  animationName: {
    from: { opacity: 1, transform: [{ scale: 1.1 }] },
    to: { opacity: 0.4, transform: [{ scale: 0.8 }] },
  },
  animationDuration: 700,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} satisfies CSSAnimationProperties;

interface StatusLabelProps {
  text: string;
  isActive: boolean;
  children?: ReactNode;
}

export function StatusLabel({ text, isActive, children }: StatusLabelProps): ReactElement {
  const styles = useStyles();
  const isAnimated = !useReducedMotion() && isActive;
  const icon = <Icon name="sparkles" size={16} color="accent" />;
  return (
    <View style={styles.label}>
      {isAnimated ? <Animated.View style={ACTIVITY_ANIMATION}>{icon}</Animated.View> : icon}
      <Text aria-live="polite" variant="caption" color="mutedForeground" style={styles.shrinkable}>
        {text}
      </Text>
      {children}
    </View>
  );
}

function StepRow({ step: { icon, title, lines } }: { step: AnswerStep }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <Icon name={icon} size={16} color="mutedForeground" />
      <View style={styles.stepText}>
        <Text variant="caption" weight="semibold">
          {title}
        </Text>
        <Text selectable variant="caption" color="mutedForeground">
          {lines.join('\n')}
        </Text>
      </View>
    </View>
  );
}

export function StatusLine({
  answer,
  onExpand,
}: {
  answer: Message;
  onExpand: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [isExpanded, setIsExpanded] = useState(false);
  const isStreaming = answer.state === 'streaming';
  const text = isStreaming && !isOnline ? t('chat.streamOffline') : formatAnswerStatus(answer);
  const labelProps = { text, isActive: isStreaming && isOnline };
  const steps = listAnswerSteps(answer);

  function toggleSteps(): void {
    if (!isExpanded) onExpand();
    setIsExpanded(!isExpanded);
  }

  if (!text) return <View style={styles.spacer} />;
  if (steps.length === 0) return <StatusLabel {...labelProps} />;
  return (
    <>
      <Touchable label={text} aria-expanded={isExpanded} onPress={toggleSteps}>
        <StatusLabel {...labelProps}>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={14}
            color="mutedForeground"
          />
        </StatusLabel>
      </Touchable>
      {isExpanded && (
        <View style={styles.steps}>
          {steps.map((step) => (
            <StepRow key={step.title} step={step} />
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = createStyles((palette) => ({
  spacer: { height: 12 },
  label: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 8,
  },
  shrinkable: { flexShrink: 1 },
  steps: {
    gap: 12,
    marginBottom: 12,
    padding: 14,
    borderRadius: radii.input,
    backgroundColor: palette.controlFill,
  },
  step: { flexDirection: 'row', gap: 10 },
  stepText: { flex: 1, gap: 2 },
}));
