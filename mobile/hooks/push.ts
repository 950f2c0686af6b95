import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { use, useEffect, useEffectEvent } from 'react';

import type { LiveEvent } from '@/lib/liveEvents';
import { isPushEvent, type PushEvent } from '@/lib/pushEvents';
import type { RootStackParams } from '@/lib/routes';

import { useIsForeground } from './connectivity';
import { useProfile } from './profile';
import { useServices } from './services';
import { useAccount } from './session';

const TARGET_ROUTES: Record<PushEvent['type'], { name: keyof RootStackParams; idParam: string }> = {
  hub_ready: { name: 'HubDetail', idParam: 'hubId' },
  answer_ready: { name: 'Chat', idParam: 'chatId' },
  ocr_done: { name: 'Preview', idParam: 'fileId' },
};

/** Whether the system allows notifications. Read again on return from the system settings. */
export function usePushPermission(): UseQueryResult<boolean> {
  const { pushService } = useServices();
  return useQuery({
    queryKey: ['pushPermission'],
    queryFn: () => pushService.hasPermission(),
    networkMode: 'always',
    refetchOnWindowFocus: 'always',
  });
}

/** Passes live events to the push service, and opens the item of a tapped notification. */
export function usePushNotifications(): void {
  const { pushService } = useServices();
  const { liveEvents } = useAccount();
  const navigation = use(NavigationContainerRefContext);
  const isForeground = useIsForeground();
  const hasPermission = usePushPermission().data;
  const isEnabled = useProfile().data?.pushEnabled && hasPermission;

  const isTargetOpen = ({ type, id }: PushEvent): boolean => {
    const { name, idParam } = TARGET_ROUTES[type];
    const route = navigation?.getCurrentRoute();
    const params: Record<string, unknown> = { ...route?.params };
    return route?.name === name && params[idParam] === id;
  };

  const handleLiveEvent = useEffectEvent((event: LiveEvent) => {
    if (!isPushEvent(event) || (isForeground && isTargetOpen(event))) return;
    void pushService.onEvent(event.type, event.id);
  });

  const handleTap = useEffectEvent((event: PushEvent) => {
    if (isTargetOpen(event)) return;
    const { name, idParam } = TARGET_ROUTES[event.type];
    navigation?.dispatch(StackActions.push(name, { [idParam]: event.id }));
  });

  useEffect(() => pushService.addTapListener(handleTap), [pushService]);

  useEffect(() => {
    if (!isEnabled) return;
    void pushService.register();
    const removeListener = liveEvents.addListener(handleLiveEvent);
    return () => {
      removeListener();
      void pushService.unregister();
    };
  }, [isEnabled, liveEvents, pushService]);
}
