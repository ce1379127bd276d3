export { ArchiveCaseScreen } from './screens/ArchiveCaseScreen';
export { ArchiveScreen } from './screens/ArchiveScreen';
