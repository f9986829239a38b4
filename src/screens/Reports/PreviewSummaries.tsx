/** The headings of the preview: one for the report, and one for each of its sections. */
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityIcon} from '../../components/ActivityIcon';
import {ActivityStrip} from '../../components/ActivityStrip';
import {AppText} from '../../components/AppText';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {FigureText} from '../../components/FigureText';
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

function FigureGrid({figures}: {figures: Figure[]}): ReactElement {
  const formatter = useFormatter();
  return (
    <View style={styles.figures}>
      {figures.map(({label, cell, category}) => {
        const text = formatFigure(cell, formatter);
        return (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${text}`}
            style={[styles.figure, figures.length === 4 && styles.wideFigure]}>
            <View style={styles.label}>
              {category && <ActivityIcon category={category} size={14} />}
              <AppText variant="smallLabel" color="textMuted">
                {label}
              </AppText>
            </View>
            <FigureText>{text}</FigureText>
          </View>
        );
      })}
    </View>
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
          {report.figures.length > 0 && <FigureGrid figures={report.figures} />}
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
        figures.length > 0 && <FigureGrid figures={figures} />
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
  figures: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.gap},
  figure: {minWidth: '33%', paddingRight: SPACING.small, gap: 2},
  // Four figures form two rows of two, and not three and one.
  wideFigure: {minWidth: '50%'},
  label: {flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny},
});
