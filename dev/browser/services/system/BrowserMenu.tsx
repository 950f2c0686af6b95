import { type MouseEvent, type PointerEvent, type ReactElement, useRef, useState } from 'react';
import { Modal, Pressable, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';
import type { MenuAction, MenuProps } from '@/lib/services/system/types';

const MENU_WIDTH = 250;
const MARGIN = 8;
const LONG_PRESS_MILLISECONDS = 500;

/** Positions the menu below `anchor`, or above it if it would leave the phone's frame. */
function computeMenuPosition(anchor: DOMRect, actionCount: number): ViewStyle {
  const frame = (document.getElementById('root') ?? document.body).getBoundingClientRect();
  const height = actionCount * MIN_TOUCH_SIZE + 2 * MARGIN;
  const fitsBelow = anchor.bottom + height + 2 * MARGIN <= frame.bottom;
  return {
    top: Math.max(
      fitsBelow ? anchor.bottom + MARGIN : anchor.top - height - MARGIN,
      frame.top + MARGIN,
    ),
    left: Math.max(
      Math.min(anchor.left, frame.right - MENU_WIDTH - 2 * MARGIN),
      frame.left + 2 * MARGIN,
    ),
  };
}

function MenuItem({
  action,
  closeMenu,
}: {
  action: MenuAction;
  closeMenu: () => void;
}): ReactElement {
  const styles = useStyles();
  const color = action.isDestructive ? 'accent' : 'foreground';
  const handlePress = (): void => {
    closeMenu();
    // The closing modal restores the focus, which would take it from a dialog that opens now.
    window.setTimeout(action.onSelect);
  };
  return (
    <Touchable
      role="menuitem"
      label={action.title}
      disabled={action.isDisabled}
      onPress={handlePress}
      style={[styles.item, action.isDisabled && styles.disabled]}
    >
      {action.icon && <Icon name={action.icon.name} size={20} color={color} />}
      <Text color={color} numberOfLines={1} style={styles.title}>
        {action.title}
      </Text>
      {action.isSelected && <Icon name="checkmark" size={20} color="accent" />}
    </Touchable>
  );
}

/** Imitates the iOS menu. A right click counts as a long press. */
export function BrowserMenu({
  trigger,
  label = '',
  actions,
  style,
  children,
}: MenuProps): ReactElement {
  const styles = useStyles();
  const anchorRef = useRef<View & HTMLElement>(null);
  const longPressTimer = useRef<number>(undefined);
  const [position, setPosition] = useState<ViewStyle | null>(null);

  const closeMenu = (): void => setPosition(null);
  const openMenu = (): void => {
    if (!anchorRef.current || actions.length === 0) return;
    setPosition(computeMenuPosition(anchorRef.current.getBoundingClientRect(), actions.length));
  };
  const cancelLongPress = (): void => window.clearTimeout(longPressTimer.current);
  const startLongPress = (event: PointerEvent): void => {
    if (event.button === 0)
      longPressTimer.current = window.setTimeout(openMenu, LONG_PRESS_MILLISECONDS);
  };
  const handleContextMenu = (event: MouseEvent): void => {
    event.preventDefault();
    openMenu();
  };

  return (
    <View ref={anchorRef} style={style}>
      {trigger === 'press' ? (
        <Touchable label={label} disabled={actions.length === 0} onPress={openMenu}>
          {children}
        </Touchable>
      ) : (
        <div
          className="long-press-target"
          onContextMenu={handleContextMenu}
          onPointerDown={startLongPress}
          onPointerUp={cancelLongPress}
          onPointerLeave={cancelLongPress}
        >
          {children}
        </div>
      )}
      {position && (
        <Modal transparent onRequestClose={closeMenu}>
          <Pressable tabIndex={-1} onPressIn={closeMenu} style={styles.backdrop} />
          <View role="menu" style={[styles.menu, position]}>
            {actions.map((action) => (
              <MenuItem key={action.title} action={action} closeMenu={closeMenu} />
            ))}
          </View>
        </Modal>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  backdrop: { flex: 1, cursor: 'auto', outlineWidth: 0, outlineStyle: 'solid' },
  menu: {
    position: 'absolute',
    width: MENU_WIDTH,
    paddingVertical: MARGIN,
    borderRadius: 24,
    backgroundColor: palette.raisedSurface,
    boxShadow: '0 8px 40px rgba(0, 0, 0, 0.22)',
  },
  item: {
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 18,
  },
  title: { flex: 1 },
  disabled: { opacity: DISABLED_OPACITY },
}));
