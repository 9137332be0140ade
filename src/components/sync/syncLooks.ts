export const SYNC_LOOKS = {
  offline: {icon: 'cloud-off-outline', tone: 'owed', banner: 'warning'},
  syncing: {icon: 'cloud-sync-outline', tone: 'brand', banner: 'info'},
  synced: {icon: 'cloud-check-outline', tone: 'paid', banner: 'success'},
  refused: {icon: 'cloud-alert-outline', tone: 'overdue', banner: 'error'},
} as const;
