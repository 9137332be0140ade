export {FirstDownloadGate} from './FirstDownloadGate';
export {SyncIndicator} from './SyncIndicator';
