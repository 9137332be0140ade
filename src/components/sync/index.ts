export {FirstDownloadGate} from './FirstDownloadGate';
export {SyncIndicator} from './SyncIndicator';
export {SyncSheet} from './SyncSheet';
