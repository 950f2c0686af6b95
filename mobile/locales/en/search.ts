export const search = {
  label: 'Search',
  placeholder: 'Names and contents',
  clear: 'Clear search',
  thisFolder: 'This folder',
  idleTitle: 'Find it by what it says',
  idleMessage: 'Search file names and the text inside your documents, scans and photos.',
  emptyTitle: 'No results',
  emptyMessage: 'No name or page contains this. Try fewer or other words.',
  limitReached: 'These are the best {{limit}} matches. Add a word to narrow the search.',
  searchEverywhere: 'Search all of Drive',
  offline: 'Search needs a connection.',
};
