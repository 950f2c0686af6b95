import { useTranslation } from 'react-i18next';

import { useServices } from './services';
import { showErrorToast } from './toasts';

type AccountPagePath =
  | '/account'
  | '/account/export'
  | '/account/forgot-password'
  | '/account/passkeys'
  | '/account/register'
  | '/account/two-factor';

/** Returns a function that opens a web account page in the browser, in the app's language. */
export function useOpenAccountPage(): (path: AccountPagePath) => void {
  const { i18n } = useTranslation();
  const { serverUrl, openUrl } = useServices();
  return (path) => {
    openUrl(`${serverUrl}${path}?lang=${i18n.resolvedLanguage}`).catch(showErrorToast);
  };
}
