import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DISABLED_OPACITY, MAX_BAR_FONT_SCALE, radii } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';
import type { ScanPage } from '@/lib/scan/pages';

import { PageImage } from '../PageImage';
import { StepFooter } from '../StepLayout';

const THUMBNAIL_BOUNDS = { width: 60, height: 60 };
const SHUTTER_SIZE = 76;

interface CameraControlsProps {
  pages: ScanPage[];
  canCapture: boolean;
  isCapturing: boolean;
  onCapture: () => void;
  onReview: () => void;
}

export function CameraControls({
  pages,
  canCapture,
  isCapturing,
  onCapture,
  onReview,
}: CameraControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lastPage = pages.at(-1);
  return (
    <StepFooter>
      <View style={styles.leading}>
        {lastPage && (
          <Touchable
            label={t('scan.camera.review', { count: pages.length })}
            disabled={isCapturing}
            onPress={onReview}
            style={styles.thumbnail}
          >
            <PageImage page={lastPage} bounds={THUMBNAIL_BOUNDS} />
            <View style={styles.counter}>
              <Text
                variant="caption"
                weight="bold"
                color="onAccent"
                align="center"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {pages.length}
              </Text>
            </View>
          </Touchable>
        )}
      </View>
      <Touchable
        label={t('scan.camera.capture')}
        disabled={!canCapture}
        onPress={onCapture}
        style={[styles.shutter, !canCapture && styles.disabled]}
      >
        <View style={styles.shutterFill} />
      </Touchable>
      <View style={styles.trailing}>
        {lastPage && (
          <Button label={t('common.done')} isDisabled={isCapturing} onPress={onReview} />
        )}
      </View>
    </StepFooter>
  );
}

const useStyles = createStyles((palette) => ({
  leading: { flex: 1, alignItems: 'flex-start' },
  trailing: { flex: 1, alignItems: 'flex-end' },
  thumbnail: { padding: 10 },
  counter: {
    position: 'absolute',
    top: 1,
    right: 0,
    minWidth: 22,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: palette.accent,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    marginVertical: 8,
    padding: 4,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: palette.foreground,
  },
  shutterFill: { flex: 1, borderRadius: radii.pill, backgroundColor: palette.foreground },
  disabled: { opacity: DISABLED_OPACITY },
}));
