/** The headings of the preview: one for the report, and one for each of its sections. */
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityIcon} from '../../components/ActivityIcon';
import {ActivityStrip} from '../../components/ActivityStrip';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {FigureGrid} from '../../components/FigureGrid';
import {TotalsGrid} from '../../components/TotalsGrid';
import {useFormatter} from '../../hooks/useFormatter';
import {formatFigure} from '../../reports/formatCell';
import type {Column, Figure, Note, Report, Section} from '../../reports/types';
import {SPACING, TONES} from '../../theme/tokens';

function Heading({title, subtitle}: {title: string; subtitle?: string}): ReactElement {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      {!!subtitle && (
        <AppText variant="caption" color="textMuted">
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

function ReportFigures({figures}: {figures: Figure[]}): ReactElement {
  const formatter = useFormatter();
  return (
    <FigureGrid
      figures={figures.map(({label, cell, category}) => ({
        icon: category && <ActivityIcon category={category} size={14} />,
        label,
        value: formatFigure(cell, formatter),
      }))}
    />
  );
}

export function NoteList({notes}: {notes: Note[]}): ReactElement {
  return (
    <>
      {notes.map(({text, tone}, index) => (
        <AppText key={index} variant="caption" color={TONES[tone].foreground}>
          {text}
        </AppText>
      ))}
    </>
  );
}

/** The figures of the whole range, and the notes that the reader must not miss. */
export function ReportSummary({report}: {report: Report}): ReactElement {
  const {formatDateRange} = useFormatter();
  const repeatsOnlySection = report.overview.rows.length === 1 && report.sections.at(0)?.totals;
  return (
    <>
      {!repeatsOnlySection && (
        <Card>
          <Heading title={report.title} subtitle={formatDateRange(report.range)} />
          {report.totals && <TotalsGrid totals={report.totals} />}
          {report.figures.length > 0 && <ReportFigures figures={report.figures} />}
        </Card>
      )}
      {report.notes
        .filter(note => note.tone !== 'neutral')
        .map(({text, tone}) => (
          <Banner key={text} tone={tone} message={text} />
        ))}
    </>
  );
}

interface SectionProps {
  section: Section;
  columns: Column[];
}

export function SectionSummary({section, columns}: SectionProps): ReactElement {
  const {title, subtitle, day, totals, totalRow, notes = []} = section;
  const figures = (totalRow?.cells ?? []).flatMap((cell, index) =>
    cell.type === 'duration' && cell.value ? [{...columns[index], cell}] : [],
  );
  return (
    <View style={styles.section}>
      <Heading title={title} subtitle={subtitle} />
      {day && <ActivityStrip summary={day} height={24} />}
      {totals ? (
        <TotalsGrid totals={totals} />
      ) : (
        figures.length > 0 && <ReportFigures figures={figures} />
      )}
      <NoteList notes={notes} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  section: {paddingTop: SPACING.margin, paddingBottom: SPACING.gap, gap: SPACING.gap},
});
