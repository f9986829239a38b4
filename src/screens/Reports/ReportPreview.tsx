import {useMemo, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View, type ListRenderItemInfo} from 'react-native';
import {CardListRow} from '../../components/CardList';
import {useScreenContentStyle} from '../../components/Screen';
import type {Column, Report, Row, Section} from '../../reports/types';
import {SPACING} from '../../theme/tokens';
import {PreviewRow} from './PreviewRow';
import {NoteList, SectionSummary} from './PreviewSummaries';

interface PreviewItem {
  section: Section;
  columns: Column[];
  /** Null for the section's heading. */
  row: Row | null;
}

function listSectionItems(section: Section, columns: Column[]): PreviewItem[] {
  return [null, ...section.rows].map(row => ({section, columns, row}));
}

function listItems({overview, sections, columns}: Report): PreviewItem[] {
  const hasOverview = !overview.repeatsSectionTotals && overview.rows.length > 0;
  return [
    ...(hasOverview ? listSectionItems(overview, overview.columns) : []),
    ...sections.flatMap(section => listSectionItems(section, columns)),
  ];
}

function renderItem({
  item: {section, columns, row},
}: ListRenderItemInfo<PreviewItem>): ReactElement {
  return (
    <View style={!row && styles.sectionStart}>
      <CardListRow isFirst={!row} isLast={row === section.rows.at(-1)}>
        {row ? (
          <PreviewRow columns={columns} row={row} />
        ) : (
          <SectionSummary section={section} columns={columns} />
        )}
      </CardListRow>
    </View>
  );
}

interface Props {
  /** Null while there is no report; `children` then says why. */
  report: Report | null;
  /** The cards above the report's sections. They stay mounted while the report changes. */
  children: ReactNode;
}

/** The report's sections as one virtualised list, followed by its notes and the disclaimer. */
export function ReportPreview({report, children}: Props): ReactElement {
  const {t} = useTranslation();
  const items = useMemo(() => (report ? listItems(report) : []), [report]);
  const footer = report && (
    <View style={styles.footer}>
      <NoteList
        notes={[
          ...report.notes.filter(note => note.tone === 'neutral'),
          {tone: 'neutral', text: t('disclaimer.short')},
        ]}
      />
    </View>
  );
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      ListFooterComponent={footer ?? undefined}
      contentContainerStyle={useScreenContentStyle()}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.gap},
  sectionStart: {paddingTop: SPACING.gap},
  footer: {paddingTop: SPACING.gap, paddingHorizontal: SPACING.margin, gap: SPACING.small},
});
