import { StyleSheet } from 'react-native';

import { SPACING } from '../theme/metrics';
import Touchable from './Touchable';
import UserText from './UserText';

export default function SavedReplyRow({ reply, previewText = reply.body, numberOfLines = 2, onPress }) {
  return (
    <Touchable hasHighlight style={styles.row} onPress={() => onPress(reply)}>
      <UserText size="title" weight="medium" color="accentText" numberOfLines={1}>
        {`/${reply.shortcut}`}
      </UserText>
      <UserText color="textSecondary" numberOfLines={numberOfLines}>
        {previewText}
      </UserText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
});
