import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { DISPLAY_MILLISECONDS } from '@/constants/durations';
import { darkPalette, GUTTER, MAX_BAR_FONT_SCALE } from '@/constants/theme';
import type { DetectionState, ScanPage } from '@/lib/scan/pages';

import { OutlinedPhoto } from '../OutlinedPhoto';

const BRACKET_STYLES = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
];

function StatusPill({
  message,
  children,
}: {
  message: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View role="status" style={styles.pill}>
      {children}
      <Text
        variant="label"
        weight="medium"
        color="onInverseSurface"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

function DetectionIcon({ state }: { state: DetectionState }): ReactElement {
  if (state === 'pending') return <Spinner color="onInverseSurface" />;
  if (state === 'found')
    return <Icon name="checkmark-circle" size={18} tint={darkPalette.success} />;
  return <Icon name="information-circle" size={18} tint={darkPalette.warning} />;
}

function CaptureResult({ page, onExpire }: { page: ScanPage; onExpire: () => void }): ReactElement {
  const { t } = useTranslation();
  const { photo, corners, detectionState } = page;
  const isFound = detectionState === 'found';
  const message = t(`scan.detection.${detectionState}`);
  const handleExpiry = useEffectEvent(onExpire);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(
      () => handleExpiry(),
      isFound ? DISPLAY_MILLISECONDS.pageOutline : DISPLAY_MILLISECONDS.captureHint,
    );
    return () => clearTimeout(timer);
  }, [isFound, message]);
  return (
    <View style={styles.overlay}>
      <OutlinedPhoto
        photo={photo}
        corners={isFound ? corners : undefined}
        contentFit={photo.width > photo.height ? 'contain' : 'cover'}
      />
      <StatusPill message={message}>
        <DetectionIcon state={detectionState} />
      </StatusPill>
    </View>
  );
}

interface CameraOverlayProps {
  capturedPage?: ScanPage;
  hint: string;
}

/** Briefly shows `capturedPage` with its outline, and otherwise the framing guide. */
export function CameraOverlay({ capturedPage, hint }: CameraOverlayProps): ReactElement {
  const [isResultExpired, setIsResultExpired] = useState(false);
  if (capturedPage && !isResultExpired) {
    return <CaptureResult page={capturedPage} onExpire={() => setIsResultExpired(true)} />;
  }
  return (
    <View style={styles.overlay}>
      <View style={styles.guide}>
        {BRACKET_STYLES.map((style, index) => (
          <View key={index} style={[styles.bracket, style]} />
        ))}
      </View>
      <StatusPill message={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    gap: 8,
    padding: GUTTER,
    pointerEvents: 'none',
  },
  guide: { flex: 1 },
  bracket: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: 14,
    borderColor: darkPalette.foreground,
  },
  pill: {
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 18,
    backgroundColor: darkPalette.scrim,
  },
  message: { flexShrink: 1 },
});
