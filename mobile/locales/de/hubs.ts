import type { hubs as english } from '../en/hubs';

export const hubs: typeof english = {
  tagline: 'Ganze Ordner befragen, mit Quellenangabe.',
  newHub: 'Neuer Hub',
  alreadyHub: 'Dieser Ordner ist schon ein Hub.',
  emptyTitle: 'Noch keine Hubs',
  emptyMessage:
    'Machen Sie aus einem Ordner einen Hub und fragen Sie nach allem darin, auch nach Scans.',
  chooseFolder: 'Ordner wählen',
  offline: 'Fragen und Änderungen brauchen eine Verbindung.',
  created: '„{{name}}“ ist jetzt ein Hub',
  view: 'Ansehen',
  ask: 'Frage zu {{name}}',
  details: 'Details zu {{name}}',
  title: 'Hub',
  state: {
    ready: 'Bereit',
    indexing: 'Liest ein',
    stale: 'Update läuft',
    failed: 'Fehler',
  },
  progress: '{{readCount, number}} von {{totalCount, number}} Dateien gelesen',
  staleMessage: 'Dateien geändert. Fragen bleibt möglich.',
  noFiles: 'Legen Sie Dateien in den Ordner, um Fragen dazu zu stellen.',
  noReadableFiles: 'Keine der Dateien ließ sich lesen.',
  tooLargeTitle: 'Zu groß für einen Hub',
  tooLarge_one:
    '{{count, number}} Seite über der Grenze von {{maxHubPageCount, number}}. Verschieben Sie Dateien aus diesem Ordner.',
  tooLarge_other:
    '{{count, number}} Seiten über der Grenze von {{maxHubPageCount, number}}. Verschieben Sie Dateien aus diesem Ordner.',
  skipped_one: '{{count, number}} Datei übersprungen',
  skipped_other: '{{count, number}} Dateien übersprungen',
  skippedFooter: 'Diese Dateien bleiben in Ihrem Drive, fließen aber nicht in Antworten ein.',
  openFolder: 'Ordner öffnen',
  coverageFooter:
    'Ein Hub umfasst alle Unterordner und aktualisiert sich, wenn sich Dateien ändern.',
  goneTitle: 'Hub nicht mehr da',
  goneMessage: 'Er wurde entfernt oder sein Ordner gelöscht. Seine Chats bleiben lesbar.',
  showAll: 'Alle Hubs zeigen',
  remove: 'Hub entfernen',
  removeTitle: 'Hub „{{name}}“ entfernen?',
  removeMessage: 'Der Ordner, seine Dateien und Ihre Chats bleiben erhalten.',
};
