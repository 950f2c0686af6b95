import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';

import { type SessionEndReason, SessionManager } from '@/lib/auth/sessionManager';
import { FakeApiServer } from '@dev/fakes/api/FakeApiServer';
import { createFakeSystemServices } from '@dev/fakes/services/system';

import { buildDraftKey, getDraft, updateDraft, useDraftCleanup } from './chatDrafts';
import { SessionContext } from './session';

async function endSessionWithDraft(reason: SessionEndReason) {
  const sessionManager = new SessionManager(
    new FakeApiServer(),
    createFakeSystemServices().secureStorage,
  );
  renderHook(useDraftCleanup, {
    wrapper: ({ children }) => <SessionContext value={sessionManager}>{children}</SessionContext>,
  });
  updateDraft(buildDraftKey('user', {}), { text: 'And the deposit?' });
  await sessionManager.endSession(reason);
}

test.each(['signedOut', 'accountDeleted'] as const)(
  '%s deletes the stored drafts',
  async (reason) => {
    await endSessionWithDraft(reason);

    expect(await AsyncStorage.getItem('kastl.chatDrafts')).not.toContain('deposit');
  },
);

test('an expired session keeps the stored drafts', async () => {
  await endSessionWithDraft('expired');

  expect(await AsyncStorage.getItem('kastl.chatDrafts')).toContain('deposit');
});

test('another account does not see a kept draft', async () => {
  await endSessionWithDraft('expired');

  expect(getDraft(buildDraftKey('other-user', {})).text).toBe('');
});
