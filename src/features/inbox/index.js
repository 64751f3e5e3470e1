export { default as InboxTabBadge } from './components/InboxTabBadge';
export { default as InboxScreen } from './screens/InboxScreen';
