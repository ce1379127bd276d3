export { BackupGroup } from './components/BackupGroup';
export { BackupReminder } from './components/BackupReminder';
