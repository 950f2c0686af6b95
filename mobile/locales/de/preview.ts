import type { preview as english } from '../en/preview';

export const preview: typeof english = {
  ask: 'Assistent fragen',
  askShort: 'Fragen',
  share: 'Link teilen',
  download: 'Herunterladen',
  openElsewhere: 'In anderer App öffnen',
  downloading: 'Wird heruntergeladen',
  offline: 'Herunterladen und Ändern geht nur online.',
  pageIndicator: '{{page, number}} von {{pageCount, number}}',
  source: 'Quelle {{position}} von {{sourceCount}}',
  previousSource: 'Vorherige Quelle',
  nextSource: 'Nächste Quelle',
  preparingTitle: 'Vorschau wird vorbereitet',
  preparingMessage: 'Ihre Datei ist gespeichert und erscheint gleich hier.',
  goneTitle: 'Datei nicht mehr da',
  goneMessage: 'Sie wurde gelöscht. Liegt sie noch im Papierkorb, können Sie sie wiederherstellen.',
  openTrash: 'Papierkorb öffnen',
  unavailableTitle: 'Keine Vorschau',
  unavailableMessage:
    'Die Datei ist unverändert gespeichert. Laden Sie sie herunter, um sie in einer anderen App zu öffnen.',
  passwordMessage:
    'Kastl kann eine gesperrte Datei weder anzeigen noch durchsuchen. Laden Sie sie herunter, um sie mit dem Passwort zu öffnen.',
  notSearchable: 'Suche und Assistent können diese Datei nicht lesen.',
  skipReason: {
    unsupported_type: 'Dateityp nicht unterstützt',
    empty: 'Leere Datei',
    password_protected: 'Passwortgeschützt',
    corrupted: 'Beschädigte Datei',
    too_large: 'Zu groß zum Lesen',
    too_many_pages: 'Zu viele Seiten',
    too_many_pixels: 'Bild zu groß',
    timeout: 'Lesen dauerte zu lange',
    conversion_failed: 'Umwandlung fehlgeschlagen',
    ocr_failed: 'Texterkennung fehlgeschlagen',
    processing_failed: 'Lesen fehlgeschlagen',
  },
  openInBrowser: 'Im Browser öffnen',
  webPageFailed:
    'Diese Seite ist nicht erreichbar. Prüfen Sie die Verbindung oder öffnen Sie die Seite im Browser.',
};
