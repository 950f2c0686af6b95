import { showToast } from '@/hooks/toasts';
import { i18n } from '@/lib/i18n';
import type { PushEvent } from '@/lib/pushEvents';
import type { PushService } from '@/lib/services/account/types';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Shows each notification as a toast, and emits events on demand. */
export class FakePushService implements PushService {
  isPermissionGranted = true;
  isRegistered = false;
  /** The notification whose tap launched the app. */
  launchEvent: PushEvent | null = null;
  readonly shownEvents: PushEvent[] = [];
  private readonly tapListeners = new Set<(event: PushEvent) => void>();

  async register(): Promise<void> {
    this.isRegistered = true;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  async onEvent(type: PushEvent['type'], id: string): Promise<void> {
    if (this.isRegistered) this.emitEvent(type, id);
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }

  addTapListener(listener: (event: PushEvent) => void): () => void {
    this.tapListeners.add(listener);
    if (this.launchEvent) listener(this.launchEvent);
    return () => this.tapListeners.delete(listener);
  }

  /** `id` defaults to that of the type's latest event, or else to an id that no item has. */
  emitEvent(type: PushEvent['type'], id = this.findLatestId(type) ?? NIL_UUID): void {
    const event = { type, id };
    this.shownEvents.push(event);
    showToast({
      message: i18n.t(`account.push.${type}.title`),
      action: {
        label: 'Open',
        onPress: () => this.tapListeners.forEach((listener) => listener(event)),
      },
    });
  }

  private findLatestId(type: PushEvent['type']): string | undefined {
    return this.shownEvents.findLast((event) => event.type === type)?.id;
  }
}
