// Run after each install. react-native-contacts 8.0.10 imports Apple's obsolete
// AssetsLibrary and uses nothing from it, and a new Xcode may refuse the import.
import {readFileSync, renameSync, writeFileSync} from 'node:fs';

const SOURCE =
  'node_modules/react-native-contacts/ios/RCTContacts/RCTContacts.mm';
const IMPORT = '#import <AssetsLibrary/AssetsLibrary.h>\n';

// Replaced rather than edited, because an installed file may be a link into a shared cache.
writeFileSync(`${SOURCE}.new`, readFileSync(SOURCE, 'utf8').replace(IMPORT, ''));
renameSync(`${SOURCE}.new`, SOURCE);
