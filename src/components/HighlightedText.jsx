import { splitByMatches } from '@dostika/domain/searchHighlights';
import { Text } from 'react-native';

import { useTheme } from '../theme/useTheme';
import UserText from './UserText';

/** UserText that marks what matches `terms`, the result of `parseSearchQuery`. */
export default function HighlightedText({ text, terms = [], ...props }) {
  const { colors } = useTheme();
  const matchStyle = { color: colors.accentText, backgroundColor: colors.accentContainer };

  function renderSegment(segment, index) {
    return segment.isMatch ? (
      <Text key={index} style={matchStyle}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    );
  }
  return (
    <UserText text={text} {...props}>
      {terms.length > 0 ? splitByMatches(text, terms).map(renderSegment) : text}
    </UserText>
  );
}
