import type { account as english } from '../en/account';

export const account: typeof english = {
  signIn: {
    title: 'Ihre Dateien und Ihr Assistent. Privat.',
    subtitle: 'Melden Sie sich mit Ihrem Konto bei Kastl an.',
    email: 'E-Mail',
    emailPlaceholder: 'name@example.com',
    emailInvalid: 'Geben Sie die E-Mail-Adresse Ihres Kontos ein.',
    usePasskey: 'Mit Passkey anmelden',
    usePassword: 'Passwort verwenden',
    noAccount: 'Kein Konto?',
    register: 'Im Web anlegen',
    encrypted: 'Verschlüsselt',
    location: 'Daten in {{region}}',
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
  settings: {
    offline: 'Sie sehen den zuletzt geladenen Stand.',
    passkeys: 'Passkeys',
    noPasskeys: 'Keine',
    twoFactor: 'Zwei-Faktor-Anmeldung',
    on: 'Ein',
    off: 'Aus',
    accountPage: 'Konto im Web',
    accountPageDetails: 'Passwort, Geräte und Datenexport',
    language: 'Sprache',
    languages: { system: 'System', en: 'English', de: 'Deutsch' },
    version: 'Kastl {{version}}',
  },
  storage: {
    title: 'Speicher',
    usage: '{{used}} von {{quota}}',
    documentBytes: 'Dokumente',
    photoBytes: 'Fotos',
    otherBytes: 'Sonstiges',
    trashBytes: 'Papierkorb',
    almostFull:
      'Der Speicher ist fast voll. Gelöschte Dateien zählen, bis Sie den Papierkorb leeren.',
    full: 'Der Speicher ist voll. Löschen Sie Dateien und leeren Sie den Papierkorb, um wieder hochzuladen.',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Von Kastl abmelden?',
    message:
      'Ihre Dateien und Chats bleiben in Ihrem Konto. Nur die Kopien auf diesem Telefon werden entfernt.',
    uploads_one:
      '{{count, number}} Upload ist noch nicht fertig. Wenn Sie sich jetzt abmelden, wird er abgebrochen, und ein nicht hochgeladener Scan geht verloren.',
    uploads_other:
      '{{count, number}} Uploads sind noch nicht fertig. Wenn Sie sich jetzt abmelden, werden sie abgebrochen, und nicht hochgeladene Scans gehen verloren.',
    confirmWithUploads: 'Trotzdem abmelden',
  },
  push: {
    title: 'Mitteilungen',
    details: 'Fertige Antworten, Hubs und Scans',
    notAllowed: 'Auf diesem Telefon nicht erlaubt',
    deniedTitle: 'Mitteilungen erlauben',
    deniedMessage:
      'Ihr Telefon blockiert Mitteilungen von Kastl. Sie können sie in den Einstellungen erlauben. Dateinamen oder Inhalte werden nie angezeigt.',
    openSettings: 'Einstellungen öffnen',
    hub_ready: { title: 'Ihr Hub ist bereit', body: 'Sie können jetzt Fragen dazu stellen.' },
    answer_ready: { title: 'Ihre Antwort ist fertig', body: 'Zum Lesen tippen.' },
    ocr_done: { title: 'Ihr Scan ist durchsuchbar', body: 'Der Text wurde erkannt.' },
  },
  hosting: {
    title: 'Wo Ihre Daten liegen',
    austria: 'Österreich',
    vienna: 'Wien',
    hostedIn: 'Gehostet in {{region}}',
    operatedFrom: 'Betrieben aus {{city}} · DSGVO',
    operatedBy: 'Betrieben von {{operator}}',
    highlights: {
      fileKeys: 'Schlüssel pro Datei',
      ownModel: 'Keine externe KI',
      noTracking: 'Keinerlei Tracking',
    },
    illustration:
      'Ihr Telefon, über eine verschlüsselte Verbindung mit dem Server in {{city}} verbunden',
    phone: 'Ihr Telefon',
    connection: 'Verschlüsselt',
    summary:
      'Ihre Dateien gelangen über eine verschlüsselte Verbindung (TLS) auf Server, die {{operator}} von {{city}} aus betreibt. Kein Tracking, keine Werbung.',
    storage: {
      title: 'Was gespeichert wird',
      summary: 'Ihre Inhalte, verschlüsselt',
      encrypted: 'Verschlüsselt',
      encryptedDetails: 'Mit AES-256-GCM und einem eigenen Schlüssel für jede Datei.',
      files: 'Dateien, Fotos und Scans',
      derivedData: 'Deren Text, Vorschau und Suchindex',
      chats: 'Chats und geteilte Antworten',
      unencrypted: 'Nicht verschlüsselt',
      unencryptedDetails:
        'Der Server braucht diese Angaben, um Listen zu sortieren und Sie anzumelden.',
      metadata: 'Name, Größe und Datum von Dateien und Ordnern',
      account: 'Ihr Name, Ihre E-Mail-Adresse und angemeldete Geräte',
    },
    keys: {
      title: 'Wer die Schlüssel hat',
      summary: 'Der Betreiber',
      details:
        'Der Server entschlüsselt Ihre Dateien für Vorschau, Suche und Antworten. {{operator}} ist daher technisch in der Lage, sie zu lesen. Auf Ihrem Telefon liegen keine Dateischlüssel.',
      masterKey: 'Schlüssel des Betreibers',
      accountKey: 'Schlüssel Ihres Kontos',
      fileKey: 'Schlüssel jeder Datei',
      hierarchy: 'Jeder Schlüssel verschlüsselt den nächsten.',
    },
    assistant: {
      title: 'Wo der Assistent läuft',
      summary: 'In {{region}}',
      details:
        'Das Modell läuft auf eigener Hardware des Betreibers. Kein fremder KI-Anbieter erhält Ihre Dateien, Fragen oder Antworten.',
      model: 'Modell: {{model}}',
    },
    transfers: {
      title: 'Was {{region}} verlässt',
      withWebSearch: {
        summary: 'Nur Web-Suchanfragen',
        details:
          'Wenn Sie die Websuche einschalten, bildet der Server eine Suchanfrage aus Ihren eigenen Nachrichten, nie aus Ihren Dokumenten, und sendet sie ohne Ihre Kontodaten an externe Suchmaschinen.',
      },
      withoutWebSearch: {
        summary: 'Nichts',
        details: 'Dieser Server hat keine Websuche. Keine Frage erreicht einen externen Dienst.',
      },
      shareLinks: 'Was Sie per Link teilen, lässt sich von überall öffnen.',
    },
    retention: {
      title: 'Was mit Gelöschtem passiert',
      summary: 'Nach 30 Tagen entfernt',
      details:
        'Eine Datei bleibt 30 Tage im Papierkorb, außer Sie löschen sie endgültig. Dann wird sie samt Schlüssel, Text und Vorschau entfernt.',
      backups_zero: 'Der Betreiber bewahrt keine Sicherungen gelöschter Daten auf.',
      backups_one:
        'In den Sicherungen des Betreibers bleiben gelöschte Daten noch bis zu {{count}} Tag.',
      backups_other:
        'In den Sicherungen des Betreibers bleiben gelöschte Daten noch bis zu {{count}} Tage.',
    },
    operator: 'Betreiber',
    privacyPolicy: 'Datenschutzerklärung',
    imprint: 'Impressum',
    contact: 'Kontakt',
    contactCopied: 'Keine Mail-App gefunden. Die Adresse ist kopiert.',
  },
  deletion: {
    action: 'Datenlöschung anfordern',
    title: 'Datenlöschung',
    heading: 'Konto und alle Daten löschen',
    warning:
      'Alle Dateien, Chats, Hubs, Links und Schlüssel von {{email}} werden gelöscht. Das lässt sich nicht rückgängig machen.',
    export: 'Daten vorher sichern',
    exportDetails: 'Alle Dateien und Chats als ZIP',
    confirmationWord: 'LÖSCHEN',
    confirmationLabel: 'Zur Bestätigung {{word}} eingeben',
    submit: 'Alles löschen',
    submitWithPasskey: 'Mit Passkey löschen',
    wrongPassword: 'Dieses Passwort ist falsch.',
    offline: 'Sie brauchen eine Verbindung, um eine Löschung anzufordern oder zu verfolgen.',
    progressHeading: 'Ihre Daten werden gelöscht',
    progressMessage: 'Sie können die App schließen. Die Löschung läuft auf dem Server weiter.',
    states: { received: 'Eingegangen', processing: 'In Bearbeitung', completed: 'Abgeschlossen' },
    processingDetails: 'Ihre Schlüssel, Dateien, Chats und Links werden gelöscht.',
    completedDetails: 'Sie werden überall abgemeldet, und eine Bestätigung geht an {{email}}.',
  },
};
