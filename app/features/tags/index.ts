export { ScanButton, TagVerify } from './components/TagVerify';
export { useTagCapture } from './useTagCapture';
