export const history = {
  editHint: '{{metric}}. Opens the reading to edit it.',
  all: 'All',
  emptyTitle: 'No readings yet',
  emptyMessage: '{{name}}’s readings will appear here, grouped by day.',
  filteredEmptyMessage: '{{name}} has none under “{{metric}}”. Choose “All” to see every kind of reading.',
  quotedNote: '“{{note}}”',
  loadMoreFailed: 'Older readings could not be loaded.',
};
