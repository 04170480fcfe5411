export { resolveSystemLink as redirectSystemPath } from '../components/shortcuts/resolveSystemLink';
