import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../../../components/AppText';
import SegmentedControl from '../../../components/SegmentedControl';
import { selectCurrentUser } from '../../../store/workspace/workspaceSelectors';
import { SPACING } from '../../../theme/metrics';
import { useUpdateUser } from '../hooks/useUpdateUser';

const AVAILABILITIES = ['available', 'busy', 'offline'];

export default function AvailabilityControl() {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const availability = useSelector((state) => selectCurrentUser(state)?.availability);
  if (!availability) {
    return null;
  }
  const options = AVAILABILITIES.map((value) => ({ value, label: t(`availability.${value}`) }));

  return (
    <View style={styles.control}>
      <SegmentedControl
        options={options}
        value={availability}
        onChange={(value) => updateUser({ availability: value })}
      />
      <AppText size="caption" color="textSecondary" style={styles.hint}>
        {t(`more.availabilityHints.${availability}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  hint: { textAlign: 'center' },
});
