export { ClosureBanner } from './ClosureBanner';
export { useClosureHeadline } from './useClosureHeadline';
