export const SYNC_LOOKS = {
  offline: {icon: 'cloud-off-outline', banner: 'warning'},
  syncing: {icon: 'cloud-sync-outline', banner: 'info'},
  synced: {icon: 'cloud-check-outline', banner: 'success'},
  refused: {icon: 'cloud-alert-outline', banner: 'error'},
  storageFull: {icon: 'alert-circle-outline', banner: 'error'},
  serverFault: {icon: 'cloud-alert-outline', banner: 'warning'},
  appFault: {icon: 'alert-circle-outline', banner: 'error'},
} as const;
