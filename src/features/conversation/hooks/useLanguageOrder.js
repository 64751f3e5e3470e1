import { listSendableLanguages } from '@dostika/domain/templates';
import { useSelector } from 'react-redux';

import { selectWorkspace } from '../../../store/workspace/workspaceSelectors';

/** Returns a function that lists a template's sendable languages, the workspace's default first. */
export function useLanguageOrder() {
  const defaultLanguage = useSelector((state) => selectWorkspace(state)?.defaultLanguage);
  const getRank = ({ code }) => (code.split('_')[0] === defaultLanguage ? 0 : 1);
  return (template) => listSendableLanguages(template).sort((first, second) => getRank(first) - getRank(second));
}
