import type { account as english } from '../en/account';

export const account: typeof english = {
  signIn: {
    title: 'Ihre Dateien und Ihr Assistent. Privat.',
    subtitle: 'Melden Sie sich mit Ihrem Kastl-Konto an.',
    email: 'E-Mail',
    emailPlaceholder: 'name@beispiel.at',
    emailInvalid: 'Geben Sie die E-Mail-Adresse Ihres Kontos ein.',
    usePasskey: 'Mit Passkey anmelden',
    usePassword: 'Passwort verwenden',
    noAccount: 'Kein Konto?',
    register: 'Im Web anlegen',
    encrypted: 'Verschlüsselt',
    noTracking: 'Kein Tracking',
    expired: 'Ihre Anmeldung ist abgelaufen. Offene Uploads laufen nach dem Anmelden weiter.',
    deletionComplete: 'Löschung abgeschlossen.',
    offline: 'Zum Anmelden brauchen Sie eine Verbindung.',
    passwordTitle: 'Ihr Passwort',
    password: 'Passwort',
    showPassword: 'Passwort anzeigen',
    hidePassword: 'Passwort verbergen',
    forgotPassword: 'Passwort vergessen?',
    submit: 'Anmelden',
    retryIn_one: 'Versuchen Sie es in einer Minute erneut.',
    retryIn_other: 'Versuchen Sie es in {{count}} Minuten erneut.',
    oneTimeCode: {
      title: 'Code eingeben',
      subtitle: 'Ihre Authenticator-App zeigt einen sechsstelligen Code für Kastl.',
      label: 'Sechsstelliger Code',
      alternative: 'Wiederherstellungscode nutzen',
    },
    recoveryCode: {
      title: 'Code eingeben',
      subtitle:
        'Ihre Wiederherstellungscodes haben Sie beim Einrichten der Zwei-Faktor-Anmeldung gespeichert. Jeder gilt einmal.',
      label: 'Wiederherstellungscode',
      alternative: 'Authenticator-App nutzen',
    },
  },
};
