export { resolveDeepLink as redirectSystemPath } from '@/navigation/resolveDeepLink';
