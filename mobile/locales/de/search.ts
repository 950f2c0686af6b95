import type { search as english } from '../en/search';

export const search: typeof english = {
  label: 'Suche',
  placeholder: 'Namen und Inhalte',
  clear: 'Suche leeren',
  thisFolder: 'Dieser Ordner',
  idleTitle: 'Finden, was drinsteht',
  idleMessage: 'Durchsuchen Sie Dateinamen und den Text in Ihren Dokumenten, Scans und Fotos.',
  emptyTitle: 'Keine Treffer',
  emptyMessage: 'Kein Name und keine Seite enthält das. Versuchen Sie weniger oder andere Wörter.',
  limitReached: 'Das sind die {{limit}} besten Treffer. Ein weiteres Wort grenzt die Suche ein.',
  searchEverywhere: 'Im ganzen Drive suchen',
  offline: 'Die Suche braucht eine Verbindung.',
};
