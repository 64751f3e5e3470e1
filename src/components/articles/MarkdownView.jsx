import { getListMarker, parseMarkdown } from '@dostika/domain/parseMarkdown';
import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getLanguageDirection } from '../../i18n/languages';
import { MONOSPACE_FONT } from '../../theme/fonts';
import { RADII, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import TextSpan from '../TextSpan';

const PLACEHOLDER_ASPECT_RATIO = 16 / 9;

function MarkdownText({ spans, weight = 'regular', textDirection, onOpenUrl, ...props }) {
  return (
    <View style={styles.row}>
      <AppText size="message" weight={weight} textDirection={textDirection} style={styles.text} {...props}>
        {spans.map((span, index) => (
          <TextSpan
            key={index}
            span={span}
            textDirection={textDirection}
            linkColor="accentText"
            onOpenUrl={onOpenUrl}
          />
        ))}
      </AppText>
    </View>
  );
}

function MarkdownImage({ url, text }) {
  const { colors } = useTheme();
  const [aspectRatio, setAspectRatio] = useState(PLACEHOLDER_ASPECT_RATIO);
  return (
    <Image
      source={url}
      alt={text}
      contentFit="contain"
      style={[styles.image, { aspectRatio, backgroundColor: colors.surface }]}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
    />
  );
}

function MarkdownTable({ rows, ...textProps }) {
  const { colors } = useTheme();
  return (
    <ScrollView horizontal contentContainerStyle={styles.table}>
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={[styles.row, rowIndex === 0 && { backgroundColor: colors.surface }]}>
          {cells.map((spans, columnIndex) => (
            <View key={columnIndex} style={[styles.cell, { borderColor: colors.border }]}>
              <MarkdownText spans={spans} size="body" weight={rowIndex === 0 ? 'semibold' : 'regular'} {...textProps} />
            </View>
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

function MarkdownBlock({ block, ...textProps }) {
  const { colors } = useTheme();
  switch (block.type) {
    case 'heading':
      return (
        <MarkdownText
          role="heading"
          spans={block.spans}
          size={block.level > 2 ? 'title' : 'heading'}
          weight="bold"
          {...textProps}
        />
      );
    case 'list':
      return (
        <View style={styles.list}>
          {block.items.map((blocks, index) => (
            <View key={index} style={styles.row}>
              <View style={styles.marker}>
                <MarkdownText
                  spans={[{ text: getListMarker(block, index), styles: [] }]}
                  color="textSecondary"
                  {...textProps}
                />
              </View>
              <MarkdownBlocks blocks={blocks} style={[styles.list, styles.listItem]} {...textProps} />
            </View>
          ))}
        </View>
      );
    case 'quote':
      return (
        <MarkdownBlocks
          blocks={block.blocks}
          style={[styles.panel, styles.quote, { backgroundColor: colors.surface, borderColor: colors.primary }]}
          {...textProps}
        />
      );
    case 'code':
      return (
        <View style={[styles.panel, { backgroundColor: colors.surface }]}>
          <AppText selectable size="label" textDirection="ltr" style={MONOSPACE_FONT}>
            {block.text}
          </AppText>
        </View>
      );
    case 'table':
      return <MarkdownTable rows={block.rows} {...textProps} />;
    case 'image':
      return <MarkdownImage url={block.url} text={block.text} />;
    case 'rule':
      return <View style={[styles.rule, { backgroundColor: colors.border }]} />;
    default:
      return <MarkdownText selectable spans={block.spans} {...textProps} />;
  }
}

function MarkdownBlocks({ blocks, style, ...textProps }) {
  return (
    <View style={[styles.blocks, style]}>
      {blocks.map((block, index) => (
        <MarkdownBlock key={index} block={block} {...textProps} />
      ))}
    </View>
  );
}

/** Lays `markdown` out in the direction of its own `language`, whatever the app's is. */
export default function MarkdownView({ markdown, language, onOpenUrl }) {
  const blocks = useMemo(() => parseMarkdown(markdown), [markdown]);
  const direction = getLanguageDirection(language);
  return <MarkdownBlocks blocks={blocks} style={{ direction }} textDirection={direction} onOpenUrl={onOpenUrl} />;
}

const styles = StyleSheet.create({
  blocks: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  text: { flexShrink: 1 },
  list: { gap: 6 },
  marker: { minWidth: SPACING.xl },
  listItem: { flex: 1 },
  panel: { padding: SPACING.md, borderRadius: RADII.sm },
  quote: { borderStartWidth: 3 },
  table: { flexGrow: 1, flexDirection: 'column' },
  cell: { flexGrow: 1, width: 110, padding: SPACING.sm, borderBottomWidth: 1 },
  image: { width: '100%', borderRadius: RADII.md },
  rule: { height: 1 },
});
