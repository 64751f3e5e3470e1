import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/metrics';
import AppText from '../AppText';
import IconTile from '../IconTile';
import Sheet from '../Sheet';
import Touchable from '../Touchable';

/** A grid of what can be added to a message. Each tile is `{ label, icon, tone, onPress }`; falsy entries are skipped. */
export default function AttachSheet({ tiles, onClose }) {
  function selectTile(tile) {
    onClose();
    tile.onPress();
  }

  return (
    <Sheet onClose={onClose}>
      <View style={styles.grid}>
        {tiles.filter(Boolean).map((tile) => (
          <Touchable key={tile.label} style={styles.tile} onPress={() => selectTile(tile)}>
            <IconTile icon={tile.icon} tone={tile.tone} size={60} radius={RADII.xl} />
            <AppText size="label" style={styles.label}>
              {tile.label}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg, padding: SPACING.sm },
  tile: { width: '25%', alignItems: 'center', gap: SPACING.sm },
  label: { textAlign: 'center' },
});
