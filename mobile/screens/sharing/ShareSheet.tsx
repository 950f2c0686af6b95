import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormCaption, FormGroup, FormRow } from '@/components/ui/FormGroup';
import { SheetHeader } from '@/components/ui/Header';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsOnline } from '@/hooks/connectivity';
import { useServices } from '@/hooks/services';
import {
  type ShareLink,
  type ShareLinkRequest,
  useCreateShareLink,
  useShareLinks,
} from '@/hooks/shareLinks';
import { showErrorToast } from '@/hooks/toasts';
import { getErrorMessage } from '@/lib/errorMessages';
import { formatDate } from '@/lib/formatting';
import type { RootScreenProps } from '@/lib/routes';

import { describeExpiry, useCopyLink, useRevokeConfirmation } from './linkActions';
import { ShareTargetTile } from './ShareTargetTile';

const EXPIRY_DAY_COUNTS = [1, 7, 30, null] as const;
const MAX_CONTENT_HEIGHT_RATIO = 0.68;

function ActiveLinkRow({ link }: { link: ShareLink }): ReactElement {
  const { t } = useTranslation();
  const { confirmRevocation, isRevoking } = useRevokeConfirmation(link);
  const copyLink = useCopyLink();
  const isOnline = useIsOnline();
  return (
    <View style={styles.linkRow}>
      <View style={styles.linkDetails}>
        <FormRow
          icon="copy-outline"
          label={describeExpiry(link)}
          description={t('sharing.createdOn', { date: formatDate(link.createdAt) })}
          trailingIcon={null}
          onPress={() => copyLink(link.url).catch(showErrorToast)}
        />
      </View>
      <Button
        isCompact
        variant="plain"
        label={t('sharing.revoke')}
        isDisabled={!isOnline}
        isLoading={isRevoking}
        onPress={confirmRevocation}
        style={styles.revokeButton}
      />
    </View>
  );
}

interface LinkButtonsProps {
  request: ShareLinkRequest;
  activeLinks: ShareLink[];
}

/** Copy and Share use the same link, unless it was revoked in between. */
function LinkButtons({ request, activeLinks }: LinkButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { shareUrl } = useServices();
  const copyLink = useCopyLink();
  const createLink = useCreateShareLink();
  const isDisabled = !useIsOnline() || createLink.isPending;

  const deliverLink = async (deliverUrl: (url: string) => Promise<void>): Promise<void> => {
    try {
      const link =
        activeLinks.find(({ id }) => id === createLink.data?.id) ??
        (await createLink.mutateAsync(request));
      await deliverUrl(link.url);
    } catch (error) {
      showErrorToast(error);
    }
  };

  return (
    <View style={styles.buttons}>
      <Button
        icon="link-outline"
        label={t('sharing.copy')}
        isDisabled={isDisabled}
        onPress={() => deliverLink(copyLink)}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon="share-outline"
        label={t('sharing.share')}
        isDisabled={isDisabled}
        onPress={() => deliverLink(shareUrl)}
        style={styles.button}
      />
    </View>
  );
}

export function ShareSheet({ route }: RootScreenProps<'ShareSheet'>): ReactElement {
  const { t } = useTranslation();
  const { targetType, targetId, name, mimeType = null } = route.params;
  const maxHeight = useSafeAreaFrame().height * MAX_CONTENT_HEIGHT_RATIO;
  const { data: activeLinks = [], error, refetch } = useShareLinks({ targetType, targetId });
  const [expiresInDays, setExpiresInDays] = useState<ShareLinkRequest['expiresInDays']>(7);
  const expiryOptions = EXPIRY_DAY_COUNTS.map((count) => ({
    value: count,
    label: count ? t('sharing.days', { count }) : t('sharing.never'),
  }));
  return (
    <>
      <SheetHeader
        leading={<ShareTargetTile targetType={targetType} mimeType={mimeType} />}
        title={t('sharing.title')}
        subtitle={name}
      />
      <OfflineBanner message={t('sharing.offline')} />
      <ScrollContent nestedScrollEnabled style={{ maxHeight }}>
        <View style={styles.expiry}>
          <FormCaption>{t('sharing.expiresAfter')}</FormCaption>
          <SegmentedControl
            label={t('sharing.expiresAfter')}
            options={expiryOptions}
            value={expiresInDays}
            onChange={setExpiresInDays}
          />
        </View>
        <LinkButtons
          key={expiresInDays}
          request={{ targetType, targetId, expiresInDays }}
          activeLinks={activeLinks}
        />
        <FormCaption>{t(`sharing.audience.${targetType}`)}</FormCaption>
        {error && (
          <Banner
            message={getErrorMessage(error)}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        )}
        {activeLinks.length > 0 && (
          <FormGroup title={t('sharing.activeLinks')}>
            {activeLinks.map((link) => (
              <ActiveLinkRow key={link.id} link={link} />
            ))}
          </FormGroup>
        )}
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  expiry: { gap: 6 },
  buttons: { flexDirection: 'row', gap: 10 },
  button: { flex: 1, paddingHorizontal: 12 },
  linkRow: { flexDirection: 'row', alignItems: 'center' },
  linkDetails: { flex: 1 },
  revokeButton: { paddingLeft: 0 },
});
