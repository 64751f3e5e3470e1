export { default as MoreScreen } from './screens/MoreScreen';
