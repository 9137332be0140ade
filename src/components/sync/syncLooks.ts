export const SYNC_LOOKS = {
  offline: {icon: 'cloud-off-outline', banner: 'warning'},
  syncing: {icon: 'cloud-sync-outline', banner: 'info'},
  synced: {icon: 'cloud-check-outline', banner: 'success'},
  refused: {icon: 'cloud-alert-outline', banner: 'error'},
} as const;
