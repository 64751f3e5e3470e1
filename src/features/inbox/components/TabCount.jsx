import AppText from '../../../components/AppText';
import { useTabCount } from '../hooks/useTabCount';

export default function TabCount({ tab }) {
  const { count, isLowerBound } = useTabCount(tab);
  if (!count) {
    return null;
  }
  return (
    <AppText weight="bold" color="accentText" textDirection="ltr">
      {isLowerBound ? `${count}+` : count}
    </AppText>
  );
}
